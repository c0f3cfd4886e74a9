export interface NetworkStatus {
  isOnline(): boolean;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
