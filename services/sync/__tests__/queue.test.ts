import { HttpError } from "@/dev/server/route";
import { AppProcess } from "@/dev/testing/appProcess";
import { holdNextResponse } from "@/dev/testing/heldResponse";
import { startSignedInApp, waitUntilIdle } from "@/dev/testing/startApp";
import {
  createShiftInputs,
  enqueueAndWait,
  enqueueShift,
  listReceivedItemIds,
  listSentBatches,
} from "@/dev/testing/syncItems";
import { enqueueSyncItem, flushSyncQueue, selectPendingCount, selectQueueRecords } from "@/services/sync";
import { calculateBackoffMs } from "@/services/sync/backoff";
import { MAX_BATCH_JSON_LENGTH, MAX_BATCH_SIZE } from "@/services/sync/batches";
import { runBackgroundSync } from "@/services/sync/runBackgroundSync";

const { clockIn, clockOut } = createShiftInputs();

afterEach(() => jest.useRealTimers());

test("uploads an item as soon as it is saved", async () => {
  const { server, store } = await startSignedInApp();

  const item = await enqueueAndWait(store, clockIn);

  expect(listReceivedItemIds(server)).toEqual([item.id]);
  expect(selectQueueRecords(store.getState())).toEqual([]);
});

test("sends an empty batch when nothing is queued, so that the server has the last sync time", async () => {
  const { server } = await startSignedInApp();

  expect(listSentBatches(server)).toMatchObject([{ items: [] }]);
});

test("throws and queues nothing when the write fails", async () => {
  const { asyncStorage, store } = await startSignedInApp();
  jest.spyOn(asyncStorage, "setItem").mockRejectedValueOnce(new Error("Disk is full"));

  await expect(store.dispatch(enqueueSyncItem(clockIn))).rejects.toThrow("Disk is full");

  expect(selectQueueRecords(store.getState())).toEqual([]);
});

test("saves an item with one write and no read when 1,000 are pending", async () => {
  const { asyncStorage, network, store } = await startSignedInApp();
  network.setConnected(false);
  await Promise.all(Array.from({ length: 1_000 }, () => store.dispatch(enqueueSyncItem(clockIn))));
  const setItem = jest.spyOn(asyncStorage, "setItem");
  const getItem = jest.spyOn(asyncStorage, "getItem");

  await store.dispatch(enqueueSyncItem(clockIn));

  expect(setItem.mock.calls).toEqual([[expect.any(String), expect.stringMatching(/^.{1,1000}$/)]]);
  expect(getItem).not.toHaveBeenCalled();
  expect(selectPendingCount(store.getState())).toBe(1_001);
});

test("applies 3 items once and in order after ten 503s, a timeout, a restart and a lost response", async () => {
  const { server, store, restartApp } = await startSignedInApp();
  server.failRequests("post", "/sync", new HttpError(503, "database_unavailable"));
  const itemIds = await enqueueShift(store);
  for (let failureCount = itemIds.length; failureCount < 10; failureCount += 1) {
    await store.dispatch(flushSyncQueue());
  }
  server.failRequests("post", "/sync", "timeout");
  await store.dispatch(flushSyncQueue());
  expect(selectPendingCount(store.getState())).toBe(3);
  const endFailure = server.failRequests("post", "/sync", "lost_response");
  const restartedStore = await restartApp();
  expect(selectPendingCount(restartedStore.getState())).toBe(3);

  endFailure();
  await restartedStore.dispatch(flushSyncQueue());

  expect(listReceivedItemIds(server)).toEqual(itemIds);
  expect(selectQueueRecords(restartedStore.getState())).toEqual([]);
});

test.each([400, 403, 413, 429, 500])("keeps the items pending when the request gets %i", async (status) => {
  const { server, store } = await startSignedInApp();
  server.failRequests("post", "/sync", new HttpError(status, "refused"));

  await enqueueShift(store);

  expect(selectPendingCount(store.getState())).toBe(3);
});

test.each([
  ["a captive portal's page", "<html>Accept the Wi-Fi terms</html>"],
  ["no result for it", { results: [] }],
])("keeps an item pending and reports a failure when a 200 response holds %s", async (_description, body) => {
  const { server, store } = await startSignedInApp();
  server.interceptRequests("post", "/sync", async () => body);
  await enqueueAndWait(store, clockIn);

  expect(await store.dispatch(flushSyncQueue())).not.toBeNull();
  expect(selectPendingCount(store.getState())).toBe(1);
});

test("keeps the order across a restart when the phone's clock is set back", async () => {
  const { network, server, store, restartApp } = await startSignedInApp();
  network.setConnected(false);
  const firstItem = await enqueueAndWait(store, clockIn);
  jest.useFakeTimers({ now: Date.now() - 3_600_000, advanceTimers: true });
  const secondItem = await enqueueAndWait(await restartApp(), clockOut);

  network.setConnected(true);
  await restartApp();

  expect(listReceivedItemIds(server)).toEqual([firstItem.id, secondItem.id]);
});

test("uploads a long queue in ordered batches", async () => {
  const { network, server, store, restartApp } = await startSignedInApp();
  network.setConnected(false);
  const items = await Promise.all(
    Array.from({ length: 2 * MAX_BATCH_SIZE + 1 }, () => store.dispatch(enqueueSyncItem(clockIn))),
  );
  await waitUntilIdle(store);

  network.setConnected(true);
  await restartApp();

  expect(listReceivedItemIds(server)).toEqual(items.map(({ id }) => id));
  expect(Math.max(...listSentBatches(server).map((batch) => batch.items.length))).toBe(MAX_BATCH_SIZE);
});

test.each([
  { sizeRatio: 0.4, expectedBatchSizes: [2, 2] },
  { sizeRatio: 1.5, expectedBatchSizes: [1, 1, 1, 1] },
])(
  "splits three items of $sizeRatio times the batch length limit and a punch into $expectedBatchSizes",
  async ({ sizeRatio, expectedBatchSizes }) => {
    const { network, server, store } = await startSignedInApp();
    network.setConnected(false);
    const largeInput = { ...clockOut, padding: "x".repeat(sizeRatio * MAX_BATCH_JSON_LENGTH) };
    for (const input of [largeInput, largeInput, largeInput, clockIn]) {
      await enqueueAndWait(store, input);
    }
    server.requests.length = 0;

    network.setConnected(true);
    await store.dispatch(flushSyncQueue());

    expect(listSentBatches(server).map(({ items }) => items.length)).toEqual(expectedBatchSizes);
  },
);

test("holds an item saved during an upload until that upload ends", async () => {
  const { server, store } = await startSignedInApp();
  const { requestHandled, releaseResponse } = holdNextResponse(server, "post", "/sync");
  const firstItem = await store.dispatch(enqueueSyncItem(clockIn));
  await requestHandled;

  const secondItem = await store.dispatch(enqueueSyncItem(clockOut));
  await new Promise(setImmediate);
  expect(listReceivedItemIds(server)).toEqual([firstItem.id]);
  releaseResponse();
  await waitUntilIdle(store);

  expect(listReceivedItemIds(server)).toEqual([firstItem.id, secondItem.id]);
});

test("the background task drains the queue in a process that mounts no screen", async () => {
  const { appProcess, store, ...phone } = await startSignedInApp();
  phone.network.setConnected(false);
  const itemIds = await enqueueShift(store);
  appProcess.killProcess();
  phone.network.setConnected(true);

  expect(await new AppProcess(phone).store.dispatch(runBackgroundSync())).toBe(true);
  expect(listReceivedItemIds(phone.server)).toEqual(itemIds);
});

test("the background task reports a failed upload", async () => {
  const { network, store } = await startSignedInApp();
  network.setConnected(false);
  await enqueueAndWait(store, clockIn);

  expect(await store.dispatch(runBackgroundSync())).toBe(false);
});

test.each([
  [1, 2_000],
  [3, 8_000],
  [2_000, 120_000],
])("the backoff after %i failures is %i ms plus up to half as jitter", (failureCount, expectedMinimumMs) => {
  const backoffMs = calculateBackoffMs(failureCount);

  expect(backoffMs).toBeGreaterThanOrEqual(expectedMinimumMs);
  expect(backoffMs).toBeLessThanOrEqual(expectedMinimumMs * 1.5);
});
