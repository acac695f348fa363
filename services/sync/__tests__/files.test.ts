import { randomUUID } from "node:crypto";

import { HttpError } from "@/dev/server/route";
import { holdNextResponse } from "@/dev/testing/heldResponse";
import { startSignedInApp, waitUntilIdle } from "@/dev/testing/startApp";
import { createShiftInputs, enqueueAndWait } from "@/dev/testing/syncItems";
import type { AppStore } from "@/services/redux/store";
import { requireUserId } from "@/services/session/sessionSlice";
import { closeSession } from "@/services/session/sessionThunks";
import {
  enqueueSyncItem,
  flushSyncQueue,
  selectPendingCount,
  selectQueueRecords,
  selectRejectedRecords,
} from "@/services/sync";

const UPLOAD_PATH = "/photos/{id}/original";
const IMAGE = Buffer.from("the bytes of a site photo");

async function enqueuePhoto(store: AppStore, bytes = IMAGE) {
  const photoId = randomUUID();
  await store.dispatch((_dispatch, getState, { encryptedStorage }) =>
    encryptedStorage.getDurableFiles(requireUserId(getState())).writeFile(photoId, new Uint8Array(bytes)),
  );
  const fields = { photoId, projectId: randomUUID(), takenAt: new Date().toISOString() };
  await store.dispatch(
    enqueueSyncItem({ type: "photo_create", category: "progress", ...fields }, [
      { name: photoId, uploadUrl: `/photos/${photoId}/original` },
    ]),
  );
}

async function startOfflineApp(...images: (typeof IMAGE)[]) {
  const app = await startSignedInApp();
  app.network.setConnected(false);
  for (const image of images) {
    await enqueuePhoto(app.store, image);
  }
  await waitUntilIdle(app.store);
  const listUploads = () =>
    app.server.requests.filter(({ method }) => method === "put").map(({ body }) => Buffer.from(body as ArrayBuffer));
  return { ...app, listUploads };
}

test("40 photos of 1 MB and a punch survive a restart and upload intact", async () => {
  const images = Array.from({ length: 40 }, (_image, index) => Buffer.alloc(1_000_000, index));
  const { network, listUploads, restartApp, ...app } = await startOfflineApp(...images);
  await enqueueAndWait(app.store, createShiftInputs().clockIn);

  const store = await restartApp();
  expect(selectPendingCount(store.getState())).toBe(41);
  network.setConnected(true);
  await store.dispatch(flushSyncQueue());

  expect(Buffer.concat(listUploads()).equals(Buffer.concat(images))).toBe(true);
  expect(selectQueueRecords(store.getState())).toEqual([]);
});

test("a punch does not wait for a file that is being uploaded", async () => {
  const { server, store } = await startSignedInApp();
  const upload = holdNextResponse(server, "put", UPLOAD_PATH);
  await enqueuePhoto(store);
  await upload.requestHandled;
  const punch = holdNextResponse(server, "post", "/sync");

  await store.dispatch(enqueueSyncItem(createShiftInputs().clockIn));
  await punch.requestHandled;

  expect(server.database.timeEntries).toHaveLength(1);
  upload.releaseResponse();
  punch.releaseResponse();
  await waitUntilIdle(store);
});

test("a queued file is encrypted under a relative path", async () => {
  const { documentFiles, user } = await startOfflineApp(IMAGE);

  const [path, { bytes }] = [...documentFiles.files][0]!;
  expect(path).toMatch(new RegExp(`^durableFiles.v1/${user.id}/[\\w-]+$`));
  expect(Buffer.from(bytes).includes(IMAGE)).toBe(false);
});

test.each(["lost_response", "timeout", new HttpError(503, "server_error")] as const)(
  "a file stays pending after %s until the server confirms it",
  async (failure) => {
    const { documentFiles, server, store } = await startSignedInApp();
    const endFailure = server.failRequests("put", UPLOAD_PATH, failure);
    await enqueuePhoto(store);
    await waitUntilIdle(store);
    expect([selectPendingCount(store.getState()), documentFiles.files.size]).toEqual([1, 1]);

    endFailure();
    await store.dispatch(flushSyncQueue());

    expect([selectPendingCount(store.getState()), documentFiles.files.size]).toEqual([0, 0]);
  },
);

test("a refused file stays on the phone, and the next one uploads", async () => {
  const { documentFiles, network, server, store } = await startOfflineApp(IMAGE, IMAGE);
  const endRefusal = server.interceptRequests("put", UPLOAD_PATH, async () => {
    endRefusal();
    throw new HttpError(400, "invalid_image");
  });
  network.setConnected(true);

  await store.dispatch(flushSyncQueue());

  expect(selectQueueRecords(store.getState())).toMatchObject([{ fileErrorCode: "invalid_image" }]);
  expect(documentFiles.files.size).toBe(1);
});

test("a file that is missing from the disk is reported instead of retried", async () => {
  const { documentFiles, network, store } = await startOfflineApp(IMAGE);
  documentFiles.files.clear();
  network.setConnected(true);

  await store.dispatch(flushSyncQueue());

  expect(selectRejectedRecords(store.getState())).toMatchObject([{ fileErrorCode: "file_unreadable" }]);
});

test("sign-out deletes the cached files and keeps the queued ones", async () => {
  const { cacheFiles, documentFiles, network, store } = await startSignedInApp();
  await enqueuePhoto(store);
  await waitUntilIdle(store);
  expect(cacheFiles.files.size).toBe(1);
  network.setConnected(false);
  await enqueuePhoto(store);

  await store.dispatch(closeSession(null));

  expect([cacheFiles.files.size, documentFiles.files.size]).toEqual([0, 1]);
});
