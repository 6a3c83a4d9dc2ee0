export interface Lifecycle {
  /** False in the background and under system UI, such as a store sheet or an incoming call. */
  isActive(): boolean;
  /** Calls `listener` on each change of `isActive`. Returns the function that removes it. */
  addListener(listener: (isActive: boolean) => void): () => void;
}
