export interface Lifecycle {
  /** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
  onForeground(listener: () => void): () => void;
}
