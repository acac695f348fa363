import { startSignedInApp } from "@/dev/testing/startApp";
import { createShiftInputs, enqueueAndWait, listSentBatches, resolveRejections } from "@/dev/testing/syncItems";
import { flushSyncQueue, selectQueueRecords, selectRejectedCount } from "@/services/sync";

const { clockIn, breakStart, clockOut } = createShiftInputs();

test("a rejected item keeps its reason across a restart and does not block the next item", async () => {
  const { network, server, store, restartApp } = await startSignedInApp();
  network.setConnected(false);
  const rejectedItem = await enqueueAndWait(store, clockOut);
  await enqueueAndWait(store, clockIn);

  network.setConnected(true);
  await store.dispatch(flushSyncQueue());
  network.setConnected(false);

  expect(server.database.timeEntries).toHaveLength(1);
  expect(selectQueueRecords((await restartApp()).getState())).toMatchObject([
    { item: { id: rejectedItem.id }, syncState: "rejected", code: "entry_not_found" },
  ]);
});

test("a clock-out clears the rejections that it supersedes", async () => {
  const { network, server, store, user } = await startSignedInApp();
  await enqueueAndWait(store, createShiftInputs().clockIn);
  const supersededIds = [(await enqueueAndWait(store, clockIn)).id, (await enqueueAndWait(store, breakStart)).id];
  expect(selectRejectedCount(store.getState())).toBe(2);
  network.setConnected(false);
  const item = await enqueueAndWait(store, clockOut);
  server.database.syncItems.push({
    userId: user.id,
    item,
    result: { id: item.id, syncState: "synced", supersededIds },
  });

  network.setConnected(true);
  await store.dispatch(flushSyncQueue());

  expect(selectQueueRecords(store.getState())).toEqual([]);
});

test("a rejection that a PM applies leaves the queue", async () => {
  const { server, store } = await startSignedInApp();
  await enqueueAndWait(store, clockOut);

  resolveRejections(server, { syncState: "synced", resolution: "applied" });
  await store.dispatch(flushSyncQueue());

  expect(selectQueueRecords(store.getState())).toEqual([]);
});

test("a rejection that a PM dismisses keeps the PM's reason and is not sent again", async () => {
  const { server, store } = await startSignedInApp();
  await enqueueAndWait(store, clockOut);
  resolveRejections(server, { resolution: "dismissed", resolutionReason: "Duplicate" });
  await store.dispatch(flushSyncQueue());

  await store.dispatch(flushSyncQueue());

  expect(selectQueueRecords(store.getState())).toMatchObject([{ dismissalReason: "Duplicate" }]);
  expect(listSentBatches(server).at(-1)?.items).toEqual([]);
});
