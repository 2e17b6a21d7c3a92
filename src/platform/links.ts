export interface Links {
  /** Opens a `tel:`, `mailto:` or `https:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
