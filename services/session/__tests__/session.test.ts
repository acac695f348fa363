import { waitFor } from "@testing-library/react-native";

import { EMAIL_CODE } from "@/dev/server/session";
import { holdNextResponse } from "@/dev/testing/heldResponse";
import { startApp, startSignedInApp, waitUntilIdle } from "@/dev/testing/startApp";
import { enqueueShift, listReceivedItemIds, listSentBatches } from "@/dev/testing/syncItems";
import { createTestPhone } from "@/dev/testing/testPhone";
import { offlineApi } from "@/services/api/offlineQueries";
import type { AppStore } from "@/services/redux/store";
import {
  restoreSession,
  selectCurrentUser,
  selectSessionStatus,
  selectSignInNotice,
  selectToken,
  signIn,
  signOut,
} from "@/services/session";
import { flushSyncQueue, selectPendingCount, selectQueueRecords } from "@/services/sync";

const WORKER_EMAIL = "ana@example.com";
const FOREMAN_EMAIL = "frank@example.com";

async function signInAs(store: AppStore, email: string): Promise<void> {
  await store.dispatch(signIn({ email, code: EMAIL_CODE }));
  await waitUntilIdle(store);
}

test("a wrong code throws its API error and opens no session", async () => {
  const { store } = await startApp(createTestPhone());

  await expect(store.dispatch(signIn({ email: WORKER_EMAIL, code: "000000" }))).rejects.toMatchObject({
    code: "invalid_code",
  });

  expect(selectSessionStatus(store.getState())).toBe("signedOut");
});

test("crash reports have the user's id only while the user is signed in", async () => {
  const { crashReporter, store, user } = await startSignedInApp();

  await store.dispatch(signOut());

  expect(crashReporter.setUserId.mock.calls).toEqual([[user.id], [null]]);
});

test("the device id is the same after a restart", async () => {
  const { server, store, restartApp } = await startSignedInApp();
  await enqueueShift(store);
  await enqueueShift(await restartApp());

  expect(new Set(listSentBatches(server).map(({ deviceId }) => deviceId)).size).toBe(1);
});

describe("sign-out", () => {
  test("works offline and leaves only the queue of the user's data", async () => {
    const { asyncStorage, keychain, network, store, user } = await startSignedInApp();
    const token = selectToken(store.getState());
    network.setConnected(false);
    await enqueueShift(store);

    await store.dispatch(signOut());

    const userKeys = (await asyncStorage.getAllKeys()).filter((key) => key.includes(user.id));
    expect(userKeys).toEqual(Array(3).fill(expect.stringContaining("syncQueue")));
    expect([...keychain.values.values()]).not.toContain(token);
    expect(store.getState().api.queries).toEqual({});
  });

  test("is completed at the next start if the app is killed after the token is removed", async () => {
    const { appProcess, asyncStorage, store, restartApp } = await startSignedInApp();
    appProcess.remainingEffectCount = 1;
    void store.dispatch(signOut());
    await waitFor(() => expect(appProcess.isKilled).toBe(true));

    await restartApp();

    expect(await asyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining("readCache"));
  });

  test("keeps a response that arrives afterwards from the next user", async () => {
    const { server, store } = await startSignedInApp();
    await enqueueShift(store);
    const { requestHandled, releaseResponse } = holdNextResponse(server, "get", "/time-entries");
    store.dispatch(offlineApi.util.invalidateTags(["timeEntries"]));
    await requestHandled;
    await store.dispatch(signOut());
    await signInAs(store, FOREMAN_EMAIL);

    releaseResponse();
    await new Promise(setImmediate);

    expect(offlineApi.endpoints.getRecentTimeEntries.select()(store.getState()).data).toEqual([]);
  });
});

describe("a 401", () => {
  test("keeps the queue for its user, and another user neither sees nor uploads it", async () => {
    const { network, server, store } = await startSignedInApp();
    network.setConnected(false);
    const itemIds = await enqueueShift(store);
    server.database.userIdsByToken.clear();
    network.setConnected(true);
    await store.dispatch(flushSyncQueue());
    await waitUntilIdle(store);
    expect(selectSessionStatus(store.getState())).toBe("signedOut");

    await signInAs(store, FOREMAN_EMAIL);
    expect(selectQueueRecords(store.getState())).toEqual([]);
    await store.dispatch(signOut());
    expect(listReceivedItemIds(server)).toEqual([]);

    await signInAs(store, WORKER_EMAIL);
    expect(listReceivedItemIds(server)).toEqual(itemIds);
  });

  test("for an earlier user's token does not end the current session", async () => {
    const { network, server, store } = await startSignedInApp();
    network.setConnected(false);
    await enqueueShift(store);
    network.setConnected(true);
    server.database.userIdsByToken.clear();
    const { requestHandled, releaseResponse } = holdNextResponse(server, "post", "/sync");
    void store.dispatch(flushSyncQueue());
    await requestHandled;
    await store.dispatch(signOut());
    await store.dispatch(signIn({ email: FOREMAN_EMAIL, code: EMAIL_CODE }));

    releaseResponse();
    await waitUntilIdle(store);

    expect(selectCurrentUser(store.getState())?.email).toBe(FOREMAN_EMAIL);
  });

  test("is still explained after a restart", async () => {
    const { server, restartApp } = await startSignedInApp();
    server.database.userIdsByToken.clear();
    await restartApp();

    expect(selectSignInNotice((await restartApp()).getState())).toBe("sessionExpired");
  });
});

describe("start-up", () => {
  test("shows no notice on a new installation", async () => {
    const { store } = await startApp(createTestPhone());

    expect(selectSignInNotice(store.getState())).toBeNull();
  });

  test("changes neither the key nor the queue when the keychain read throws once", async () => {
    const { asyncStorage, keychain, network, store, restartApp } = await startSignedInApp();
    network.setConnected(false);
    await enqueueShift(store);
    const expectedValues = [new Map(keychain.values), new Map(asyncStorage.values)];
    jest.spyOn(keychain, "getItem").mockRejectedValueOnce(new Error("Keychain is locked"));
    const restartedStore = await restartApp();
    expect(selectSessionStatus(restartedStore.getState())).toBe("startFailed");

    await restartedStore.dispatch(restoreSession());

    expect([keychain.values, asyncStorage.values]).toEqual(expectedValues);
    expect(selectPendingCount(restartedStore.getState())).toBe(3);
  });

  test("stores a new session after the key was lost", async () => {
    const { keychain, user, restartApp } = await startSignedInApp();
    keychain.values.clear();

    await signInAs(await restartApp(), WORKER_EMAIL);

    expect(selectCurrentUser((await restartApp()).getState())).toEqual(user);
  });

  test("is signed out after a reinstallation that kept the keychain", async () => {
    const { asyncStorage, restartApp } = await startSignedInApp();
    asyncStorage.values.clear();

    expect(selectSessionStatus((await restartApp()).getState())).toBe("signedOut");
  });
});
