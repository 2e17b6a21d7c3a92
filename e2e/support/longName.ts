/** The longest name that a consignor can have. */
export const LONG_NAME = 'Maximiliane Freifrau von und zu Hohenberg-Schöningen '
  .repeat(4)
  .slice(0, 200);
