import { baseApi } from "@/services/api/baseApi";
import { definePagedQuery, fetchAllPages } from "@/services/api/pagination";
import type { Schemas } from "@/services/api/types";

export type IntegrationExport = Schemas["IntegrationExport"];

const integrationsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getExports: builder.infiniteQuery(
      definePagedQuery<IntegrationExport>({ getRequest: () => ({ url: "/exports" }), providesTags: ["exports"] }),
    ),
    getFailedExports: builder.query<IntegrationExport[], void>({
      queryFn: (_arg, _api, _options, baseQuery) =>
        fetchAllPages(baseQuery, { url: "/exports", params: { status: "failed" } }),
      providesTags: ["exports"],
    }),
    retryExport: builder.mutation<IntegrationExport, string>({
      query: (exportId) => ({ url: `/exports/${exportId}/retry`, method: "POST" }),
      invalidatesTags: ["exports"],
    }),
  }),
});

export const { useGetExportsInfiniteQuery, useGetFailedExportsQuery, useRetryExportMutation } = integrationsApi;
