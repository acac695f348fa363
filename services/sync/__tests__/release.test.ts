import { waitFor } from "@testing-library/react-native";

import { holdNextResponse } from "@/dev/testing/heldResponse";
import { startSignedInApp, waitUntilIdle } from "@/dev/testing/startApp";
import { enqueueAndWait } from "@/dev/testing/syncItems";
import { baseApi } from "@/services/api/baseApi";
import { enqueueSyncItem, flushSyncQueue, selectQueueRecords } from "@/services/sync";

const ITEM = { type: "face_mismatch", faceScore: 0.4 } as const;

const { getAffectedList } = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getAffectedList: builder.query<unknown, void>({ query: () => ({ url: "/alerts" }), providesTags: ["alerts"] }),
  }),
}).endpoints;

test("a synced record stays until a subscribed query with its topic has been fetched again", async () => {
  const { server, store } = await startSignedInApp();
  await store.dispatch(getAffectedList.initiate());
  const endFailure = server.failRequests("get", "/alerts", "network_error");
  await enqueueAndWait(store, ITEM);
  expect(selectQueueRecords(store.getState())).toMatchObject([{ syncState: "synced" }]);

  endFailure();
  await store.dispatch(flushSyncQueue());

  expect(selectQueueRecords(store.getState())).toEqual([]);
});

test("a response that predates the upload does not release the record", async () => {
  const { server, store } = await startSignedInApp();
  const staleResponse = holdNextResponse(server, "get", "/alerts");
  void store.dispatch(getAffectedList.initiate());
  await staleResponse.requestHandled;
  server.failRequests("get", "/alerts", "network_error");
  await store.dispatch(enqueueSyncItem(ITEM));
  await waitFor(() => expect(selectQueueRecords(store.getState())[0]?.syncState).toBe("synced"));

  staleResponse.releaseResponse();
  await waitUntilIdle(store);

  expect(selectQueueRecords(store.getState())).toHaveLength(1);
});
