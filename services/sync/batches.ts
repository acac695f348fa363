import type { QueueRecord } from "@/services/sync/types";

export const MAX_BATCH_SIZE = 50;
/** A larger request can time out on a weak signal, or exceed the server's body limit, on every retry. */
export const MAX_BATCH_JSON_LENGTH = 50_000;

/** Splits lazily, in order. An item above `MAX_BATCH_JSON_LENGTH` is sent alone, and no records give one empty batch. */
export function* splitIntoBatches(records: QueueRecord[]): Generator<QueueRecord[]> {
  let batch: QueueRecord[] = [];
  let batchJsonLength = 0;

  for (const record of records) {
    const itemJsonLength = JSON.stringify(record.item).length;
    const isFull = batch.length === MAX_BATCH_SIZE || batchJsonLength + itemJsonLength > MAX_BATCH_JSON_LENGTH;
    if (isFull && batch.length > 0) {
      yield batch;
      batch = [];
      batchJsonLength = 0;
    }
    batch.push(record);
    batchJsonLength += itemJsonLength;
  }
  yield batch;
}
