import { baseApi } from "@/services/api/baseApi";
import { definePagedQuery } from "@/services/api/pagination";
import type { QueryParams, Schemas } from "@/services/api/types";

export type NailIssue = Schemas["NailIssue"];
export type NailItem = Schemas["NailItem"];
export type NailReport = Schemas["NailReport"];
export type NailResult = NonNullable<NailItem["result"]>;
export type ReportContent = Pick<Schemas["NailReportSaveItemRequest"], "projectId" | "location" | "items" | "notes">;
export type IssueFilter = Pick<QueryParams<"/nail-issues">, "projectId" | "status">;
export type ReportFilter = Pick<QueryParams<"/nail-reports">, "projectId" | "status">;

/** A row holds the whole report, so that it opens offline. */
const REPORT_PAGE_SIZE = 20;

export const nailReportsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getNailReports: builder.infiniteQuery(
      definePagedQuery<NailReport, ReportFilter>({
        getRequest: (filter) => ({ url: "/nail-reports", params: { ...filter, pageSize: REPORT_PAGE_SIZE } }),
        providesTags: ["nailReports"],
      }),
    ),
    getNailReport: builder.query<NailReport, string>({
      query: (reportId) => ({ url: `/nail-reports/${encodeURIComponent(reportId)}` }),
      providesTags: ["nailReports"],
    }),
    getNailIssues: builder.infiniteQuery(
      definePagedQuery<NailIssue, IssueFilter>({
        getRequest: (params) => ({ url: "/nail-issues", params }),
        providesTags: ["nailReports"],
      }),
    ),
    getNailIssue: builder.query<NailIssue, string>({
      query: (issueId) => ({ url: `/nail-issues/${encodeURIComponent(issueId)}` }),
      providesTags: ["nailReports"],
    }),
  }),
});

export const {
  useGetNailIssueQuery,
  useGetNailIssuesInfiniteQuery,
  useGetNailReportQuery,
  useGetNailReportsInfiniteQuery,
} = nailReportsApi;
