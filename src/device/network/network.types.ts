export interface Network {
  /** Calls `onChange` with the current state, then on every change. */
  subscribe(onChange: (isOnline: boolean) => void): () => void;
  /** Queries the state again and notifies the subscribers. */
  refresh(): Promise<void>;
}
