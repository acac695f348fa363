import { createFakeLocation } from "@/dev/fakes/location";
import type { LocationFix } from "@/services/location";
import { LocationTracker } from "@/services/locationTracker";

const FIX = { lat: 32.7767, lng: -96.797, accuracyM: 10, isMocked: false };
const TIMEOUT_MS = 15_000;

/** The provider emits a fix only when the test calls `emitFix`. */
function createTracker() {
  const location = createFakeLocation(null);
  const unsubscribe = jest.fn();
  const watchFixes = jest.spyOn(location, "watchFixes").mockResolvedValue(unsubscribe);
  const crashReporter = { setUserId: jest.fn(), recordError: jest.fn() };

  async function emitFix(changes: Partial<LocationFix> = {}) {
    await jest.advanceTimersByTimeAsync(0);
    watchFixes.mock.lastCall![0]({ ...FIX, timestampMs: Date.now(), ...changes });
  }
  return {
    tracker: new LocationTracker(location, crashReporter),
    location,
    watchFixes,
    unsubscribe,
    crashReporter,
    emitFix,
  };
}

beforeEach(() => jest.useFakeTimers());

test("a held fix is returned without waiting for another", async () => {
  const { tracker, emitFix } = createTracker();
  tracker.startTracking();
  await emitFix();

  expect(await tracker.acquireFix(TIMEOUT_MS)).toMatchObject({ fix: FIX });
});

test("a fix expires after 30 seconds", async () => {
  const { tracker, emitFix } = createTracker();
  tracker.startTracking();
  await emitFix();

  jest.advanceTimersByTime(30_000);

  expect(tracker.getState().fix).toBeNull();
});

test("a coarse fix is not returned while there is time for a better one", async () => {
  const { tracker, emitFix } = createTracker();
  const result = tracker.acquireFix(TIMEOUT_MS);

  await emitFix({ accuracyM: 900 });
  await emitFix({ accuracyM: 12 });

  expect(await result).toMatchObject({ fix: { accuracyM: 12 } });
});

test("an old fix from the system's cache is ignored", async () => {
  const { tracker, emitFix } = createTracker();
  tracker.startTracking();

  await emitFix({ timestampMs: Date.now() - 600_000 });

  expect(tracker.getState().fix).toBeNull();
});

test("a phone whose clock runs ahead of GPS time still gets a fix", async () => {
  const { tracker, emitFix } = createTracker();
  tracker.startTracking();

  await emitFix({ timestampMs: Date.now() - 600_000 });
  await emitFix({ timestampMs: Date.now() - 598_000 });

  expect(tracker.getState().fix).toMatchObject(FIX);
});

test("stopping ends the subscription and discards the fix", async () => {
  const { tracker, emitFix, unsubscribe } = createTracker();
  const stopTracking = tracker.startTracking();
  await emitFix();

  stopTracking();
  await jest.advanceTimersByTimeAsync(0);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
  expect(tracker.getState().fix).toBeNull();
});

test("tracking does not prompt for the permission", async () => {
  const { tracker, location } = createTracker();
  location.setPermission("undetermined");

  tracker.startTracking();
  await jest.advanceTimersByTimeAsync(0);

  expect(tracker.getState().access).toBe("undetermined");
});

test("a provider error is reported and ends with no fix", async () => {
  const { tracker, watchFixes, crashReporter } = createTracker();
  const error = new Error("provider unavailable");
  watchFixes.mockRejectedValue(error);

  const result = tracker.acquireFix(TIMEOUT_MS);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect((await result).fix).toBeNull();
  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});

test.each(["approximate", "blocked"] as const)("a punch requests access again while it is %s", async (status) => {
  const { tracker, location } = createTracker();
  location.setPermission(status);
  const requestAccess = jest.spyOn(location.permission, "requestAccess");

  await tracker.acquireFix(TIMEOUT_MS);

  expect(requestAccess).toHaveBeenCalledTimes(1);
});
