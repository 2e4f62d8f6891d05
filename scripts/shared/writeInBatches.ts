export type ReportProgress = (doneCount: number, totalCount: number) => void;

/** Passes `items` to `writeBatch` one batch after another. */
export async function writeInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  writeBatch: (batch: Item[]) => Promise<unknown>,
  reportProgress: ReportProgress,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    const batch = items.slice(start, start + batchSize);
    await writeBatch(batch);
    reportProgress(start + batch.length, items.length);
  }
}
