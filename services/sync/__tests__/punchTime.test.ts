import { holdNextResponse } from "@/dev/testing/heldResponse";
import { startSignedInApp, waitUntilIdle } from "@/dev/testing/startApp";
import { createShiftInputs, enqueueAndWait, listReceivedItems, listSentBatches } from "@/dev/testing/syncItems";
import { offlineApi } from "@/services/api/offlineQueries";
import { enqueueSyncItem, flushSyncQueue } from "@/services/sync";
import { MAX_FIRST_ATTEMPT_DELAY_MS } from "@/services/sync/uploadRecords";

const START_TIME = "2026-10-08T12:00:00.000Z";
const MINUTE_MS = 60_000;
const { clockIn, clockOut } = createShiftInputs();

function setPhoneClock(offsetMs: number): void {
  jest.setSystemTime(Date.parse(START_TIME) + offsetMs);
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(START_TIME), doNotFake: ["nextTick", "queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

describe("isOffline", () => {
  test("is false on an immediate first attempt, so a phone that is 30 minutes slow gets the server's time", async () => {
    const { server, store } = await startSignedInApp();
    setPhoneClock(-30 * MINUTE_MS);

    await enqueueAndWait(store, clockIn);

    expect(listReceivedItems(server)).toMatchObject([{ isOffline: false }]);
  });

  test("is true on a retry, however soon it follows", async () => {
    const { server, store } = await startSignedInApp();
    const endFailure = server.failRequests("post", "/sync", "timeout");
    await enqueueAndWait(store, clockIn);

    endFailure();
    await store.dispatch(flushSyncQueue());

    expect(listReceivedItems(server)).toMatchObject([{ isOffline: true }]);
  });

  test("is true after a crash between the save and the first attempt", async () => {
    const { appProcess, server, store, restartApp } = await startSignedInApp();
    appProcess.remainingEffectCount = 1;
    await store.dispatch(enqueueSyncItem(clockIn));

    await restartApp();

    expect(listReceivedItems(server)).toMatchObject([{ isOffline: true }]);
  });

  test("is true on a first attempt that waited behind a slow request", async () => {
    const { server, store } = await startSignedInApp();
    const { requestHandled, releaseResponse } = holdNextResponse(server, "post", "/sync");
    await store.dispatch(enqueueSyncItem(clockIn));
    await requestHandled;
    await store.dispatch(enqueueSyncItem(clockOut));

    setPhoneClock(MAX_FIRST_ATTEMPT_DELAY_MS + 1);
    releaseResponse();
    await waitUntilIdle(store);

    expect(listReceivedItems(server)).toMatchObject([{ isOffline: false }, { isOffline: true }]);
  });
});

test("an item uploaded 90 minutes later keeps its device time, and the batch has the current one", async () => {
  const { network, server, store } = await startSignedInApp();
  network.setConnected(false);
  await enqueueAndWait(store, clockIn);

  setPhoneClock(90 * MINUTE_MS);
  network.setConnected(true);
  await store.dispatch(flushSyncQueue());

  expect(listSentBatches(server).at(-1)).toMatchObject({
    deviceSentAt: "2026-10-08T13:30:00.000Z",
    items: [{ deviceCreatedAt: START_TIME, isOffline: true }],
  });
});

describe("earliestPossibleAt", () => {
  test("is the last server time plus the uptime since, across a restart and a clock change", async () => {
    const { network, system, restartApp } = await startSignedInApp();
    network.setConnected(false);
    system.getUptimeMs.mockResolvedValue(20 * MINUTE_MS);
    setPhoneClock(-30 * MINUTE_MS);

    const item = await enqueueAndWait(await restartApp(), clockIn);

    expect(item).toMatchObject({
      deviceCreatedAt: "2026-10-08T11:30:00.000Z",
      earliestPossibleAt: "2026-10-08T12:20:00.000Z",
    });
  });

  test("adds only the current uptime after a reboot", async () => {
    const { store, system } = await startSignedInApp();
    system.getUptimeMs.mockResolvedValue(600 * MINUTE_MS);
    store.dispatch(offlineApi.util.invalidateTags(["projects"]));
    await waitUntilIdle(store);
    system.getUptimeMs.mockResolvedValue(3 * MINUTE_MS);

    const item = await enqueueAndWait(store, clockIn);

    expect(item.earliestPossibleAt).toBe("2026-10-08T12:03:00.000Z");
  });
});
