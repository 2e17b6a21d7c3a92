/** The longest title that an item can have. */
export const LONG_TITLE = 'Hand-embroidered silk kimono '.repeat(7).slice(0, 200);
