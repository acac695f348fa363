import { addDays } from "date-fns";

import { createProject } from "@/dev/server/factories";
import { defineRoute, HttpError } from "@/dev/server/route";
import { startSignedInApp, waitUntilIdle } from "@/dev/testing/startApp";
import { enqueueShift } from "@/dev/testing/syncItems";
import { offlineApi } from "@/services/api/offlineQueries";
import type { Project } from "@/services/api/types";
import type { AppStore } from "@/services/redux/store";
import { selectCurrentUser } from "@/services/session";
import {
  MAX_EVICTABLE_JSON_LENGTH,
  MAX_EVICTABLE_QUERY_COUNT,
  MAX_QUERY_JSON_LENGTH,
} from "@/services/storage/readCache";

const { endpoints, util } = offlineApi.injectEndpoints({
  endpoints: (builder) => ({
    getTestProject: builder.query<Project, string>({
      query: (id) => ({ url: `/projects/${id}` }),
      providesTags: ["projects"],
    }),
  }),
});

async function fetchProject(store: AppStore, id: string) {
  jest.setSystemTime(Date.now() + 1);
  const result = await store.dispatch(endpoints.getTestProject.initiate(id, { subscribe: false, forceRefetch: true }));
  await waitUntilIdle(store);
  return result;
}

/** Fetches `projectCount` projects, whose ids are "0", "1" and so on. */
async function startWithFetchedProjects(projectCount: number, name = "Depot") {
  const app = await startSignedInApp();
  app.server.addRoute(defineRoute("get", "/projects/{id}", ({ params }) => createProject({ id: params.id, name })));
  for (let index = 0; index < projectCount; index += 1) {
    await fetchProject(app.store, String(index));
  }
  function restartOffline(): Promise<AppStore> {
    app.network.setConnected(false);
    return app.restartApp();
  }
  return { ...app, restartOffline };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

test("a start after 90 days offline has everything that a punch needs, although the cache overflowed", async () => {
  const { server, store, user, restartOffline } = await startWithFetchedProjects(MAX_EVICTABLE_QUERY_COUNT + 10);
  await enqueueShift(store);
  jest.setSystemTime(addDays(Date.now(), 90));

  const state = (await restartOffline()).getState();

  expect(selectCurrentUser(state)).toEqual(user);
  expect(endpoints.getProjects.select()(state).data).toEqual(server.database.projects);
  expect(endpoints.getOwnFaceProfile.select()(state).data?.templateVector).toHaveLength(128);
  expect(endpoints.getRecentTimeEntries.select()(state).data).toMatchObject([{ status: "closed" }]);
});

test("a start with no network has the user as last fetched", async () => {
  const { store, user, restartOffline } = await startWithFetchedProjects(0);
  user.role = "foreman";
  store.dispatch(util.invalidateTags(["users"]));
  await waitUntilIdle(store);

  expect(selectCurrentUser((await restartOffline()).getState())?.role).toBe("foreman");
});

test("an offline query has the cached data, its fetch time and the error", async () => {
  const { restartOffline } = await startWithFetchedProjects(1);
  const fulfilledTimeStamp = Date.now();

  const result = await fetchProject(await restartOffline(), "0");

  expect(result).toMatchObject({ data: { id: "0" }, fulfilledTimeStamp, error: { code: "network_error" } });
});

test("a result that was invalidated while unused is still available offline", async () => {
  const { network, store } = await startWithFetchedProjects(1);
  network.setConnected(false);

  store.dispatch(util.invalidateTags(["projects"]));

  expect((await fetchProject(store, "0")).data).toMatchObject({ id: "0" });
});

test.each([
  ["count", MAX_EVICTABLE_QUERY_COUNT + 1, 1],
  ["size", 3, MAX_EVICTABLE_JSON_LENGTH * 0.4],
])("only the oldest result is evicted when the %s limit is exceeded", async (_limit, projectCount, nameLength) => {
  const { restartOffline } = await startWithFetchedProjects(projectCount, "x".repeat(nameLength));

  const store = await restartOffline();

  expect((await fetchProject(store, "0")).data?.id).toBeUndefined();
  expect((await fetchProject(store, "1")).data?.id).toBe("1");
});

test("a result too large for Android to read back is not stored", async () => {
  const { restartOffline } = await startWithFetchedProjects(1, "x".repeat(MAX_QUERY_JSON_LENGTH));

  expect((await fetchProject(await restartOffline(), "0")).data?.id).toBeUndefined();
});

test("a result is removed once access to it is denied", async () => {
  const { server, store, restartOffline } = await startWithFetchedProjects(1);
  server.failRequests("get", "/projects/{id}", new HttpError(403, "access_denied"));

  await fetchProject(store, "0");

  expect((await fetchProject(await restartOffline(), "0")).data).toBeUndefined();
});

test("a query's argument does not appear in a storage key", async () => {
  const { asyncStorage, store } = await startWithFetchedProjects(0);

  await fetchProject(store, "Reyes");

  expect((await asyncStorage.getAllKeys()).join()).not.toContain("Reyes");
});
