export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the unsubscribe function. `listener` may receive the same value twice. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}
