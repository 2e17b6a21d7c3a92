/** PostgreSQL notification channels. A notification's payload is the id of the shop. */
export const CHANNELS = {
  rowsChanged: 'shop_rows_changed',
  /** Rows changed in a way that may have ended a member's or a device's access. */
  accessChanged: 'shop_access_changed',
} as const;
