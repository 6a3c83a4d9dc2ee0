/** Receives a fraction from 0 to 1. An error that it throws cancels the work. */
export type ProgressListener = (progress: number) => void;

/** Large enough for few database calls, and small enough for the screen to respond between two. */
export const BATCH_SIZE = 100;

export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], startIndex: number) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    onProgress?.(startIndex / items.length);
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
  onProgress?.(1);
}
