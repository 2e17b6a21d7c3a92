/** How a document is worded and formatted. A record stores it, so that every device prints alike. */
export interface Localization {
  /** A language of the message catalogue, such as `de`. */
  language: string;
  /** The BCP 47 tag for numbers and dates, such as `de-CH`. */
  locale: string;
}
