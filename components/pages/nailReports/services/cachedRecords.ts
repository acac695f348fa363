import { createSelector } from "@reduxjs/toolkit";

import type { Page } from "@/services/api/pagination";
import type { RootState } from "@/services/redux/store";

import { type NailIssue, type NailReport, nailReportsApi } from "./api";

interface CacheEntry<Row> {
  data?: Row | { pages: Page<Row>[] };
  fulfilledTimeStamp?: number;
}

const { endpoints, util } = nailReportsApi;

/** Returns one row per id: the one that was fetched last. */
function mergeCacheEntries<Row extends { id: string }>(entries: CacheEntry<Row>[]): Row[] {
  const rows = entries
    .sort((first, second) => (first.fulfilledTimeStamp ?? 0) - (second.fulfilledTimeStamp ?? 0))
    .flatMap(({ data }) => (data && "pages" in data ? data.pages.flatMap((page) => page.results) : (data ?? [])));
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

const selectApiState = (state: RootState) => state.api;

/** Every report that a list or detail query holds. */
export const selectCachedReports = createSelector(selectApiState, (api) =>
  mergeCacheEntries<NailReport>([
    ...util
      .selectCachedArgsForQuery({ api }, "getNailReports")
      .map((filter) => endpoints.getNailReports.select(filter)({ api })),
    ...util
      .selectCachedArgsForQuery({ api }, "getNailReport")
      .map((reportId) => endpoints.getNailReport.select(reportId)({ api })),
  ]),
);

export const selectCachedIssues = createSelector(selectApiState, (api) =>
  mergeCacheEntries<NailIssue>([
    ...util
      .selectCachedArgsForQuery({ api }, "getNailIssues")
      .map((filter) => endpoints.getNailIssues.select(filter)({ api })),
    ...util
      .selectCachedArgsForQuery({ api }, "getNailIssue")
      .map((issueId) => endpoints.getNailIssue.select(issueId)({ api })),
  ]),
);
