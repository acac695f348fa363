import { subDays } from "date-fns";

import { baseApi } from "@/services/api/baseApi";
import { fetchAllPages } from "@/services/api/pagination";
import type { CostCode, CurrentUser, FaceTemplate, Project, QueryParams, TimeEntry } from "@/services/api/types";
import type { AppThunk, RootState } from "@/services/redux/store";
import { requireUserId } from "@/services/session/sessionSlice";

export const RECENT_ENTRY_DAY_COUNT = 21;

/**
 * What a punch needs with no network. These queries take no argument, so the read cache never evicts them and their
 * cache keys do not change with the date. Each has the `company` tag, because it fails until the user has a company.
 */
export const offlineApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getCurrentUser: builder.query<CurrentUser, void>({
      query: () => ({ url: "/me" }),
      providesTags: ["company", "faceProfiles", "users"],
    }),
    getProjects: builder.query<Project[], void>({
      queryFn: (_arg, _api, _options, baseQuery) => fetchAllPages(baseQuery, { url: "/projects" }),
      providesTags: ["company", "projects"],
    }),
    getCostCodes: builder.query<CostCode[], void>({
      queryFn: (_arg, _api, _options, baseQuery) => fetchAllPages(baseQuery, { url: "/cost-codes" }),
      providesTags: ["company"],
    }),
    /** The result is null for a user who is not enrolled. */
    getOwnFaceProfile: builder.query<FaceTemplate | null, void>({
      async queryFn(_arg, { getState }, _options, baseQuery) {
        const { data, error } = await baseQuery({
          url: `/users/${requireUserId(getState() as RootState)}/face-profile`,
        });
        if (error) {
          return error.code === "not_enrolled" ? { data: null } : { error };
        }
        return { data: data as FaceTemplate };
      },
      providesTags: ["company", "faceProfiles"],
    }),
    getRecentTimeEntries: builder.query<TimeEntry[], void>({
      queryFn(_arg, { getState }, _options, baseQuery) {
        const params: QueryParams<"/time-entries"> = {
          userId: requireUserId(getState() as RootState),
          from: subDays(Date.now(), RECENT_ENTRY_DAY_COUNT).toISOString(),
          includeVoided: true,
        };
        return fetchAllPages(baseQuery, { url: "/time-entries", params });
      },
      providesTags: ["company", "timeEntries"],
    }),
  }),
});

export const {
  useGetCostCodesQuery,
  useGetCurrentUserQuery,
  useGetOwnFaceProfileQuery,
  useGetProjectsQuery,
  useGetRecentTimeEntriesQuery,
} = offlineApi;

/** Keeps the offline queries current whichever screens are open. Sign-out ends the subscriptions. */
export function subscribeToOfflineQueries(): AppThunk {
  return (dispatch) => {
    const { endpoints } = offlineApi;
    void dispatch(endpoints.getCurrentUser.initiate());
    void dispatch(endpoints.getProjects.initiate());
    void dispatch(endpoints.getCostCodes.initiate());
    void dispatch(endpoints.getOwnFaceProfile.initiate());
    void dispatch(endpoints.getRecentTimeEntries.initiate());
  };
}
