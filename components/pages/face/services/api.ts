import { offlineApi } from "@/services/api/offlineQueries";
import type { Schemas } from "@/services/api/types";
import type { RootState } from "@/services/redux/store";
import { selectIsSignedInAs } from "@/services/session/sessionSlice";

// Both mutations write the cached template themselves, because the refetch that follows may find no signal.
const faceApi = offlineApi.injectEndpoints({
  endpoints: (builder) => ({
    saveFaceProfile: builder.mutation<Schemas["FaceProfile"], Schemas["FaceEnrollmentRequest"] & { userId: string }>({
      query: ({ userId, ...data }) => ({ url: `/users/${userId}/face-profile`, method: "PUT", data }),
      async onQueryStarted({ userId, templateVector }, { dispatch, getState, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === "fulfilled" && selectIsSignedInAs(getState() as RootState, userId)) {
          const profile = { ...result.value.data, templateVector };
          await dispatch(offlineApi.util.upsertQueryData("getOwnFaceProfile", undefined, profile));
        }
      },
      invalidatesTags: ["faceProfiles", "users"],
    }),
    withdrawFaceConsent: builder.mutation<void, string>({
      query: (userId) => ({ url: `/users/${userId}/face-profile`, method: "DELETE" }),
      async onQueryStarted(_userId, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === "fulfilled") {
          await dispatch(offlineApi.util.upsertQueryData("getOwnFaceProfile", undefined, null));
        }
      },
      invalidatesTags: ["faceProfiles", "users"],
    }),
  }),
});

export const { useSaveFaceProfileMutation, useWithdrawFaceConsentMutation } = faceApi;
