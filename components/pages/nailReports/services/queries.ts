import { isAccessDenied } from "@/services/api/errors";
import type { Page } from "@/services/api/pagination";
import { useAppSelector } from "@/services/redux/hooks";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

import {
  type IssueFilter,
  nailReportsApi,
  type ReportFilter,
  useGetNailIssueQuery,
  useGetNailIssuesInfiniteQuery,
  useGetNailReportQuery,
  useGetNailReportsInfiniteQuery,
} from "./api";
import { applyIssueChanges, applyReportChanges, type LocalReport } from "./localChanges";
import { selectIssue, selectLocalChanges, selectReport } from "./selectors";

const DEFAULT_REPORT_FILTER: ReportFilter = {};
const DEFAULT_ISSUE_FILTER: IssueFilter = { status: "open" };

interface ListQuery<Row> {
  currentData?: { pages: Page<Row>[] };
  error?: unknown;
  fulfilledTimeStamp?: number;
}

/** A filter that is first chosen offline has no cached result, so it is applied to the rows of `defaultQuery`. */
function getFetchedList<Row>(query: ListQuery<Row>, defaultQuery: ListQuery<Row>) {
  const { currentData, fulfilledTimeStamp } = query.currentData ? query : defaultQuery;
  return { rows: currentData?.pages.flatMap((page) => page.results) ?? [], fulfilledTimeStamp };
}

/** A failed query with no `rows` keeps its error state, so that it does not look like an empty list. */
function replaceRows<Query extends ListQuery<unknown>, Row>({ currentData, ...query }: Query, rows: Row[]) {
  const hasData = currentData !== undefined || (query.error !== undefined && rows.length > 0);
  return { ...query, rowCount: rows.length, currentData: hasData ? { pages: [{ results: rows }] } : undefined };
}

/** The server answers 404 for a record that is only on this phone, which is not an error. */
function replaceRecord<
  Query extends { currentData?: unknown; error?: unknown },
  Data extends Pick<LocalReport, "syncState">,
>({ currentData, error, ...query }: Query, record: Data | undefined) {
  if (record?.syncState !== undefined) {
    return { ...query, currentData: record, error: undefined };
  }
  return { ...query, currentData: isAccessDenied(error) ? undefined : record, error };
}

export function useNailReports({ projectId, status }: ReportFilter) {
  const query = useGetNailReportsInfiniteQuery({ projectId, status });
  const defaultQuery = useGetNailReportsInfiniteQuery(DEFAULT_REPORT_FILTER);
  const { rows, fulfilledTimeStamp } = getFetchedList(query, defaultQuery);
  const reports = applyReportChanges(rows, useAppSelector(selectLocalChanges))
    .filter((report) => projectId === undefined || report.projectId === projectId)
    .filter((report) => status === undefined || report.status === status);
  return replaceRows({ ...query, fulfilledTimeStamp }, reports);
}

export function useNailIssues({ projectId, status = "open" }: IssueFilter) {
  const query = useGetNailIssuesInfiniteQuery({ projectId, status });
  const defaultQuery = useGetNailIssuesInfiniteQuery(DEFAULT_ISSUE_FILTER);
  const { rows, fulfilledTimeStamp } = getFetchedList(query, defaultQuery);
  const issues = applyIssueChanges(rows, useAppSelector(selectLocalChanges))
    .filter((issue) => projectId === undefined || issue.projectId === projectId)
    .filter(({ item }) => (item.resolution === null) === (status === "open"));
  return replaceRows({ ...query, fulfilledTimeStamp }, issues);
}

export function useNailReport(reportId: string) {
  const report = useAppSelector((state) => selectReport(state, reportId));
  return replaceRecord(useGetNailReportQuery(reportId), report);
}

export function useNailIssue(issueId: string) {
  const issue = useAppSelector((state) => selectIssue(state, issueId));
  return replaceRecord(useGetNailIssueQuery(issueId), issue);
}

/** Keeps the newest reports and open issues in the read cache, whichever screen is open. */
export function useNailReportPrefetch(): void {
  const options = { skip: !hasRole(useCurrentUser(), "foreman") };
  nailReportsApi.endpoints.getNailReports.useInfiniteQuerySubscription(DEFAULT_REPORT_FILTER, options);
  nailReportsApi.endpoints.getNailIssues.useInfiniteQuerySubscription(DEFAULT_ISSUE_FILTER, options);
}
