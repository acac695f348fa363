import { randomUUID } from "node:crypto";

import { waitFor } from "@testing-library/react-native";

import { startSignedInApp, waitUntilIdle } from "@/dev/testing/startApp";
import { listReceivedItemIds } from "@/dev/testing/syncItems";
import { enqueueSyncItem, flushSyncQueue, selectQueueRecords } from "@/services/sync";

/** An upload and a record write for the item and for each file, the refetch, the cache write and 3 removals. */
const FLUSH_EFFECT_COUNT = 11;
const photoId = randomUUID();
const FILES = [
  { name: "original", uploadUrl: `/photos/${photoId}/original` },
  { name: "annotated", uploadUrl: `/photos/${photoId}/annotations/${randomUUID()}` },
];

// A killed upload never settles, so a real abort timer would keep Jest from exiting.
jest.useFakeTimers({ advanceTimers: true });

/** The content of each file is its name. */
async function startWithQueuedPhoto() {
  const app = await startSignedInApp();
  const { network, server, store, user } = app;
  const startTimeMs = Date.now();
  // A constant server time keeps a write of the clock anchor out of the effect count.
  server.getTimeMs = () => startTimeMs;
  server.addRoute({ method: "put", path: "/photos/{id}/annotations/{annotation_id}", handleRequest: () => undefined });
  network.setConnected(false);

  for (const { name } of FILES) {
    await store.dispatch((_dispatch, _getState, { encryptedStorage }) =>
      encryptedStorage.getDurableFiles(user.id).writeFile(name, new Uint8Array(Buffer.from(name))),
    );
  }
  const fields = { photoId, projectId: randomUUID(), takenAt: new Date().toISOString() };
  const item = await store.dispatch(enqueueSyncItem({ type: "photo_create", category: "progress", ...fields }, FILES));
  await waitUntilIdle(store);
  network.setConnected(true);
  return { ...app, item };
}

test("the kill points below cover every write and request of a flush with files", async () => {
  const { appProcess, store } = await startWithQueuedPhoto();
  appProcess.remainingEffectCount = 100;

  await store.dispatch(flushSyncQueue());

  expect(100 - appProcess.remainingEffectCount).toBe(FLUSH_EFFECT_COUNT);
});

test.each([...Array(FLUSH_EFFECT_COUNT).keys()])(
  "both files of a photo reach the server and leave the phone when the app is killed after step %i of a flush",
  async (effectCount) => {
    const { appProcess, documentFiles, item, server, store, restartApp } = await startWithQueuedPhoto();
    appProcess.remainingEffectCount = effectCount;
    void store.dispatch(flushSyncQueue());
    await waitFor(() => expect(appProcess.isKilled).toBe(true));

    const restartedStore = await restartApp();

    const uploads = server.requests
      .filter(({ method }) => method === "put")
      .map(({ url, body }) => `${url} ${Buffer.from(body as ArrayBuffer).toString()}`);
    expect(new Set(uploads)).toEqual(new Set(FILES.map(({ name, uploadUrl }) => `${uploadUrl} ${name}`)));
    expect(listReceivedItemIds(server)).toEqual([item.id]);
    expect([selectQueueRecords(restartedStore.getState()), documentFiles.files.size]).toEqual([[], 0]);
  },
);
