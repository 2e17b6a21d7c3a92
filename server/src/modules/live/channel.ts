/** The PostgreSQL notification channel. A notification's payload is the id of the changed shop. */
export const SHOP_CHANGED_CHANNEL = 'shop_changed';
