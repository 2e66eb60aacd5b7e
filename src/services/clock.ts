export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** Calls back whenever the time may have jumped, and returns the unsubscribe. */
  onJump(listener: () => void): () => void;
}
