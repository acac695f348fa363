import { baseApi, OTHERS_TIME_TAG } from "@/services/api/baseApi";
import { fetchAllPages, type Page } from "@/services/api/pagination";
import type { QueryParams, RequestBody, Schemas, TimeEntry } from "@/services/api/types";
import type { CalendarDate } from "@/utils/calendar";

export type CorrectionRequest = Schemas["CorrectionRequest"];
export type TimeEntryDetail = Schemas["TimeEntryDetail"];

const hoursApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getTimeEntries: builder.query<TimeEntry[], QueryParams<"/time-entries">>({
      queryFn: (params, _api, _options, baseQuery) => fetchAllPages(baseQuery, { url: "/time-entries", params }),
      providesTags: [OTHERS_TIME_TAG],
    }),
    getTimeEntry: builder.query<TimeEntryDetail, string>({
      // The id can come from a deep link.
      query: (entryId) => ({ url: `/time-entries/${encodeURIComponent(entryId)}` }),
      providesTags: [OTHERS_TIME_TAG],
    }),
    getSignedOffAt: builder.query<string | null, { userId: string; weekStart: CalendarDate }>({
      query: (params) => ({ url: "/timesheets", params }),
      transformResponse: ({ results }: Page<Schemas["Timesheet"]>) => results[0]?.signedOffAt ?? null,
      providesTags: ["timeEntries"],
    }),
    signOffWeek: builder.mutation<Schemas["WeekSignOff"], CalendarDate>({
      query: (weekStart) => ({ url: "/timesheets/sign-off", method: "POST", data: { weekStart } }),
      invalidatesTags: ["timeEntries"],
    }),
    getCorrectionRequests: builder.query<CorrectionRequest[], QueryParams<"/correction-requests">>({
      queryFn: (params, _api, _options, baseQuery) => fetchAllPages(baseQuery, { url: "/correction-requests", params }),
      providesTags: [OTHERS_TIME_TAG],
    }),
    /** The Clock tab is always mounted, so its query must not be refetched for each colleague's punch. */
    getOwnCorrectionRequests: builder.query<CorrectionRequest[], { userId: string }>({
      queryFn: (params, _api, _options, baseQuery) => fetchAllPages(baseQuery, { url: "/correction-requests", params }),
      providesTags: ["timeEntries"],
    }),
    createCorrectionRequest: builder.mutation<CorrectionRequest, RequestBody<"/correction-requests", "post">>({
      query: (data) => ({ url: "/correction-requests", method: "POST", data }),
      invalidatesTags: ["timeEntries"],
    }),
  }),
});

export const {
  useCreateCorrectionRequestMutation,
  useGetCorrectionRequestsQuery,
  useGetOwnCorrectionRequestsQuery,
  useGetSignedOffAtQuery,
  useGetTimeEntriesQuery,
  useGetTimeEntryQuery,
  useSignOffWeekMutation,
} = hoursApi;
