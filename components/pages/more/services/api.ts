import { baseApi } from "@/services/api/baseApi";
import type { CurrentUser, RequestBody } from "@/services/api/types";

export const { useDeleteAccountMutation, useUpdateProfileMutation } = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    updateProfile: builder.mutation<CurrentUser, RequestBody<"/me", "patch">>({
      query: (data) => ({ url: "/me", method: "PATCH", data }),
      invalidatesTags: ["users"],
    }),
    deleteAccount: builder.mutation<void, void>({
      query: () => ({ url: "/me", method: "DELETE" }),
    }),
  }),
});
