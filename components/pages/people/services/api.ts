import { baseApi } from "@/services/api/baseApi";
import { definePagedQuery, fetchAllPages } from "@/services/api/pagination";
import type { QueryParams, RequestBody, Schemas } from "@/services/api/types";

export type User = Schemas["User"];
type UserFilter = QueryParams<"/users">;

const USER_ACTION_PATHS = {
  deactivate: "deactivate",
  reactivate: "reactivate",
  revokeAccess: "revoke-access",
  resetFace: "face-profile/reset",
  dismissDuplicate: "face-profile/dismiss-duplicate",
};

export type UserAction = keyof typeof USER_ACTION_PATHS;

const peopleApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getUsers: builder.infiniteQuery(
      definePagedQuery<User, UserFilter>({
        getRequest: (params) => ({ url: "/users", params }),
        providesTags: ["users"],
      }),
    ),
    getAllUsers: builder.query<User[], UserFilter>({
      queryFn: (params, _api, _options, baseQuery) => fetchAllPages(baseQuery, { url: "/users", params }),
      providesTags: ["users"],
    }),
    getUser: builder.query<User, string>({
      query: (userId) => ({ url: `/users/${encodeURIComponent(userId)}` }),
      providesTags: ["users"],
    }),
    inviteUser: builder.mutation<User, RequestBody<"/users", "post">>({
      query: (data) => ({ url: "/users", method: "POST", data }),
      invalidatesTags: ["users", "projects"],
    }),
    updateUser: builder.mutation<User, { userId: string; changes: RequestBody<"/users/{id}", "patch"> }>({
      query: ({ userId, changes }) => ({ url: `/users/${userId}`, method: "PATCH", data: changes }),
      invalidatesTags: ["users", "projects"],
    }),
    runUserAction: builder.mutation<unknown, { userId: string; action: UserAction }>({
      query: ({ userId, action }) => ({ url: `/users/${userId}/${USER_ACTION_PATHS[action]}`, method: "POST" }),
      invalidatesTags: ["users", "projects", "faceProfiles"],
    }),
    issueOfficeCode: builder.mutation<Schemas["OfficeCode"], string>({
      query: (userId) => ({ url: `/users/${userId}/sign-in-code`, method: "POST" }),
    }),
    setPayRate: builder.mutation<Schemas["PayRate"], { userId: string } & RequestBody<"/users/{id}/pay-rates", "post">>(
      {
        query: ({ userId, ...data }) => ({ url: `/users/${userId}/pay-rates`, method: "POST", data }),
        invalidatesTags: ["users"],
      },
    ),
  }),
});

export const {
  useGetAllUsersQuery,
  useGetUserQuery,
  useGetUsersInfiniteQuery,
  useInviteUserMutation,
  useIssueOfficeCodeMutation,
  useRunUserActionMutation,
  useSetPayRateMutation,
  useUpdateUserMutation,
} = peopleApi;
