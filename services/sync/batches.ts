import type { QueueRecord } from "@/services/sync/types";

export const MAX_BATCH_SIZE = 50;
/** A larger request can time out on a weak signal, or exceed the server's body limit, on every retry. */
export const MAX_BATCH_JSON_LENGTH = 50_000;

/** Splits `records` in order. An item above `MAX_BATCH_JSON_LENGTH` is sent alone, and no records give one empty batch. */
export function splitIntoBatches(records: QueueRecord[]): QueueRecord[][] {
  let batch: QueueRecord[] = [];
  const batches = [batch];
  let batchJsonLength = 0;

  for (const record of records) {
    const itemJsonLength = JSON.stringify(record.item).length;
    const isFull = batch.length === MAX_BATCH_SIZE || batchJsonLength + itemJsonLength > MAX_BATCH_JSON_LENGTH;
    if (isFull && batch.length > 0) {
      batch = [];
      batches.push(batch);
      batchJsonLength = 0;
    }
    batch.push(record);
    batchJsonLength += itemJsonLength;
  }
  return batches;
}
