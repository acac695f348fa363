import type { CorrectionRequest, TimeEntryDetail } from "@/components/pages/hours";
import { baseApi, OTHERS_TIME_TAG } from "@/services/api/baseApi";
import { definePagedQuery, fetchAllPages } from "@/services/api/pagination";
import type { QueryParams, RequestBody, Schemas, TimeEntry } from "@/services/api/types";

export type RejectedItem = Schemas["RejectedItem"];
export type RejectionDecision = "apply" | "dismiss";
export type ReviewCount = Schemas["ReviewCount"];
export type Timesheet = Schemas["Timesheet"];
export type TimesheetFilter = QueryParams<"/timesheets">;

type EntryVersion = Pick<TimeEntry, "id" | "version">;

function defineReviewQuery<Row>(url: string, params: object) {
  return definePagedQuery<Row>({ getRequest: () => ({ url, params }), providesTags: [OTHERS_TIME_TAG] });
}

const timesheetsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getReviewCount: builder.query<ReviewCount, void>({
      query: () => ({ url: "/review-count" }),
      providesTags: [OTHERS_TIME_TAG],
    }),
    getFlaggedEntries: builder.infiniteQuery(defineReviewQuery<TimeEntry>("/time-entries", { needsReview: true })),
    getUnresolvedRejections: builder.infiniteQuery(
      defineReviewQuery<RejectedItem>("/rejected-items", { isResolved: false }),
    ),
    getUnresolvedRequests: builder.infiniteQuery(
      defineReviewQuery<CorrectionRequest>("/correction-requests", { isResolved: false }),
    ),
    resolveRejection: builder.mutation<RejectedItem, { id: string; decision: RejectionDecision; reason: string }>({
      query: ({ id, decision, reason }) => ({
        url: `/rejected-items/${id}/${decision}`,
        method: "POST",
        data: { reason },
      }),
      invalidatesTags: ["timeEntries"],
    }),
    resolveRequest: builder.mutation<CorrectionRequest, { id: string; reason: string }>({
      query: ({ id, reason }) => ({ url: `/correction-requests/${id}/resolve`, method: "POST", data: { reason } }),
      invalidatesTags: ["timeEntries"],
    }),
    getTimesheets: builder.infiniteQuery(
      definePagedQuery<Timesheet, TimesheetFilter>({
        getRequest: (params) => ({ url: "/timesheets", params }),
        providesTags: ["company", OTHERS_TIME_TAG, "users"],
      }),
    ),
    /** A mutation, so that an approval never starts from a cached result. */
    fetchAllTimesheets: builder.mutation<Timesheet[], TimesheetFilter>({
      queryFn: (params, _api, _options, baseQuery) => fetchAllPages(baseQuery, { url: "/timesheets", params }),
    }),
    addEntry: builder.mutation<TimeEntryDetail, RequestBody<"/time-entries", "post">>({
      query: (data) => ({ url: "/time-entries", method: "POST", data }),
      invalidatesTags: ["timeEntries"],
    }),
    editEntry: builder.mutation<TimeEntryDetail, EntryVersion & RequestBody<"/time-entries/{id}", "put">>({
      query: ({ id, ...data }) => ({ url: `/time-entries/${id}`, method: "PUT", data }),
      invalidatesTags: ["timeEntries"],
    }),
    voidEntry: builder.mutation<TimeEntryDetail, EntryVersion & { editReason: string }>({
      query: ({ id, ...data }) => ({ url: `/time-entries/${id}/void`, method: "POST", data }),
      invalidatesTags: ["timeEntries"],
    }),
    approveEntry: builder.mutation<TimeEntryDetail, EntryVersion>({
      query: ({ id, version }) => ({ url: `/time-entries/${id}/approve`, method: "POST", data: { version } }),
      invalidatesTags: ["timeEntries"],
    }),
    approveEntries: builder.mutation<Schemas["ApprovalResult"], string[]>({
      query: (ids) => ({ url: "/time-entries/approve", method: "POST", data: { ids } }),
      invalidatesTags: ["timeEntries"],
    }),
  }),
});

export const {
  useAddEntryMutation,
  useApproveEntriesMutation,
  useApproveEntryMutation,
  useEditEntryMutation,
  useFetchAllTimesheetsMutation,
  useGetFlaggedEntriesInfiniteQuery,
  useGetReviewCountQuery,
  useGetTimesheetsInfiniteQuery,
  useGetUnresolvedRejectionsInfiniteQuery,
  useGetUnresolvedRequestsInfiniteQuery,
  useResolveRejectionMutation,
  useResolveRequestMutation,
  useVoidEntryMutation,
} = timesheetsApi;
