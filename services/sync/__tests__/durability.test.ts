import { waitFor } from "@testing-library/react-native";

import { HttpError } from "@/dev/server/route";
import { holdNextResponse } from "@/dev/testing/heldResponse";
import { startSignedInApp, waitUntilIdle } from "@/dev/testing/startApp";
import { createShiftInputs, enqueueAndWait, enqueueShift, listReceivedItemIds } from "@/dev/testing/syncItems";
import { offlineApi } from "@/services/api/offlineQueries";
import type { AppStore } from "@/services/redux/store";
import { enqueueSyncItem, flushSyncQueue, selectPendingCount, selectQueueRecords } from "@/services/sync";

/** The upload, 3 result writes, the refetch, the cache write and 3 removals. */
const FLUSH_EFFECT_COUNT = 9;
const { clockIn } = createShiftInputs();

/** Returns the types of the punches that the queue and the cached entries hold between them. */
function getVisiblePunchTypes(store: AppStore): Set<string> {
  const state = store.getState();
  const [entry] = offlineApi.endpoints.getRecentTimeEntries.select()(state).data ?? [];
  return new Set([
    ...selectQueueRecords(state).map(({ item }) => item.type),
    ...(entry ? ["clock_in"] : []),
    ...(entry?.breaks.length ? ["break_start"] : []),
    ...(entry?.outAt ? ["clock_out"] : []),
  ]);
}

async function startWithQueuedShift() {
  const app = await startSignedInApp();
  const startTimeMs = Date.now();
  // The fake uptime is constant, so an advancing server time would add a write of the clock anchor.
  app.server.getTimeMs = () => startTimeMs;
  app.network.setConnected(false);
  const itemIds = await enqueueShift(app.store);
  app.network.setConnected(true);
  return { ...app, itemIds };
}

test("the kill points below cover every write and request of a flush", async () => {
  const { appProcess, store } = await startWithQueuedShift();
  appProcess.remainingEffectCount = 100;

  await store.dispatch(flushSyncQueue());

  expect(100 - appProcess.remainingEffectCount).toBe(FLUSH_EFFECT_COUNT);
});

describe.each([...Array(FLUSH_EFFECT_COUNT).keys()])(
  "when the app is killed after step %i of a flush",
  (effectCount) => {
    async function killDuringFlush() {
      const app = await startWithQueuedShift();
      app.appProcess.remainingEffectCount = effectCount;
      void app.store.dispatch(flushSyncQueue());
      await waitFor(() => expect(app.appProcess.isKilled).toBe(true));
      return app;
    }

    test("a start with no network has every punch", async () => {
      const { network, restartApp } = await killDuringFlush();
      network.setConnected(false);

      expect(getVisiblePunchTypes(await restartApp())).toEqual(new Set(["clock_in", "break_start", "clock_out"]));
    });

    test("a start with a network empties the queue, with each punch applied once", async () => {
      const { itemIds, server, restartApp } = await killDuringFlush();

      const store = await restartApp();

      expect(listReceivedItemIds(server)).toEqual(itemIds);
      expect(selectQueueRecords(store.getState())).toEqual([]);
      expect(getVisiblePunchTypes(store).size).toBe(3);
    });
  },
);

test("a punch stays visible, but not pending, when the signal drops right after the sync response", async () => {
  const { server, store, restartApp } = await startSignedInApp();
  server.failRequests("get", "/time-entries", "network_error");
  await enqueueAndWait(store, clockIn);

  const restartedStore = await restartApp();

  expect(getVisiblePunchTypes(restartedStore)).toContain("clock_in");
  expect(selectPendingCount(restartedStore.getState())).toBe(0);
});

test("a punch stays in the queue when the read cache cannot be written", async () => {
  const { asyncStorage, store } = await startSignedInApp();
  const { setItem } = asyncStorage;
  asyncStorage.setItem = (key, value) =>
    key.includes("readCache") ? Promise.reject(new Error("Disk is full")) : setItem(key, value);

  await enqueueAndWait(store, clockIn);

  expect(selectQueueRecords(store.getState())).toMatchObject([{ syncState: "synced" }]);
});

test("entries that were read before the upload do not release the punch", async () => {
  const { server, store } = await startSignedInApp();
  const { requestHandled, releaseResponse } = holdNextResponse(server, "get", "/time-entries");
  store.dispatch(offlineApi.util.invalidateTags(["timeEntries"]));
  await requestHandled;
  await store.dispatch(enqueueSyncItem(clockIn));
  const visibleCounts = new Set<number>();
  store.subscribe(() => visibleCounts.add(getVisiblePunchTypes(store).size));
  await waitFor(() => expect(selectPendingCount(store.getState())).toBe(0));

  releaseResponse();
  await waitUntilIdle(store);

  expect(visibleCounts).toEqual(new Set([1]));
  expect(selectQueueRecords(store.getState())).toEqual([]);
});

test("a deactivated user's queue empties although the entries cannot be read", async () => {
  const { server, store } = await startSignedInApp();
  server.failRequests("get", "/time-entries", new HttpError(403, "user_deactivated"));

  await enqueueAndWait(store, clockIn);

  expect(selectQueueRecords(store.getState())).toEqual([]);
});
