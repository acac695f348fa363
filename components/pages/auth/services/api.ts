import { baseApi } from "@/services/api/baseApi";
import type { Company, RequestBody } from "@/services/api/types";

export const { useCreateCompanyMutation, useSendEmailCodeMutation } = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    sendEmailCode: builder.mutation<void, RequestBody<"/auth/code", "post">>({
      query: (data) => ({ url: "/auth/code", method: "POST", data }),
    }),
    createCompany: builder.mutation<Company, RequestBody<"/companies", "post">>({
      query: (data) => ({ url: "/companies", method: "POST", data }),
      invalidatesTags: ["company"],
    }),
  }),
});
