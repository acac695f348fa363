import { defineRoute, HttpError } from "@/dev/server/route";
import { startSignedInApp, waitUntilIdle } from "@/dev/testing/startApp";
import { offlineApi } from "@/services/api/offlineQueries";
import { definePagedQuery } from "@/services/api/pagination";
import type { CostCode } from "@/services/api/types";

const COST_CODES = ["0", "1", "2"].map((id) => ({ id, code: `06-11${id}`, name: "Framing", isActive: true }));

const { endpoints } = offlineApi.injectEndpoints({
  endpoints: (builder) => ({
    getTestPages: builder.infiniteQuery(
      definePagedQuery<CostCode>({ getRequest: () => ({ url: "/cost-codes" }), providesTags: ["company"] }),
    ),
  }),
});

/** Serves one cost code per page. */
async function startWithPagedRoute(failingCursor?: string) {
  const app = await startSignedInApp();
  app.server.addRoute(
    defineRoute("get", "/cost-codes", ({ query }) => {
      const cursor = query.cursor ?? "0";
      if (cursor === failingCursor) {
        throw new HttpError(503, "database_unavailable");
      }
      const index = Number(cursor);
      return { results: COST_CODES.slice(index, index + 1), nextCursor: COST_CODES[index + 1]?.id ?? null };
    }),
  );
  return app;
}

async function startWithTwoPages() {
  const app = await startWithPagedRoute();
  await app.store.dispatch(endpoints.getTestPages.initiate());
  const { data } = await app.store.dispatch(endpoints.getTestPages.initiate(undefined, { direction: "forward" }));
  await waitUntilIdle(app.store);
  return { ...app, data };
}

test("fetchAllPages follows the cursor to the last page", async () => {
  const { store } = await startWithPagedRoute();

  const { data } = await store.dispatch(endpoints.getCostCodes.initiate(undefined, { forceRefetch: true }));

  expect(data).toEqual(COST_CODES);
});

test("fetchAllPages returns the error of a later page and no partial list", async () => {
  const { store } = await startWithPagedRoute("2");

  const result = await store.dispatch(endpoints.getCostCodes.initiate(undefined, { forceRefetch: true }));

  expect(result).toMatchObject({ data: [], error: { status: 503 } });
});

test("a paged query appends the next page", async () => {
  const { data } = await startWithTwoPages();

  expect(data?.pages.flatMap((page) => page.results)).toEqual(COST_CODES.slice(0, 2));
});

test("a paged query has its first page after a start with no network", async () => {
  const { network, restartApp } = await startWithTwoPages();
  network.setConnected(false);

  const { data } = await (await restartApp()).dispatch(endpoints.getTestPages.initiate());

  expect(data?.pages.flatMap((page) => page.results)).toEqual(COST_CODES.slice(0, 1));
});
