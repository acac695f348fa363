import { createSelector } from "@reduxjs/toolkit";

import { offlineApi } from "@/services/api/offlineQueries";
import type { RootState } from "@/services/redux/store";
import { selectCurrentUser } from "@/services/session";
import { selectDrafts } from "@/services/storage/drafts";
import { selectQueueRecords } from "@/services/sync";

import { selectCachedIssues, selectCachedReports } from "./cachedRecords";
import {
  applyIssueChanges,
  applyReportChanges,
  listReportIssues,
  type LocalChanges,
  type LocalIssue,
  type LocalReport,
} from "./localChanges";
import { REPORT_DRAFT_KIND, type ReportValues } from "../editor/reportValues";

/** A screen renders once more during sign-out, when there are no records or drafts. */
const SIGNED_OUT_USER = { id: "", name: "" };

const selectProjectsQuery = offlineApi.endpoints.getProjects.select();

export const selectLocalChanges = createSelector(
  [
    selectQueueRecords,
    (state: RootState) => selectDrafts<ReportValues>(state, REPORT_DRAFT_KIND),
    (state: RootState) => selectCurrentUser(state) ?? SIGNED_OUT_USER,
    (state: RootState) => selectProjectsQuery(state).data,
  ],
  (records, drafts, user, projects = []): LocalChanges => ({ records, drafts, user, projects }),
);

const selectReports = createSelector([selectCachedReports, selectLocalChanges], applyReportChanges);

const selectIssueCopies = createSelector(
  [selectCachedIssues, selectReports, selectLocalChanges],
  (issues, reports, changes) => [...applyIssueChanges(issues, changes), ...reports.flatMap(listReportIssues)],
);

export function selectReport(state: RootState, reportId: string): LocalReport | undefined {
  return selectReports(state).find(({ id }) => id === reportId);
}

/** Only its resolution can change an issue, so a resolved copy is the newest. */
export function selectIssue(state: RootState, issueId: string): LocalIssue | undefined {
  const copies = selectIssueCopies(state).filter(({ id }) => id === issueId);
  return copies.find(({ item }) => item.resolution !== null) ?? copies.at(0);
}
