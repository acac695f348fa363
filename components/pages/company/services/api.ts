import { baseApi } from "@/services/api/baseApi";
import type { Company, CostCode, RequestBody, Schemas } from "@/services/api/types";

export type OvertimeRule = Schemas["OvertimeRule"];

const companyApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    updateCompany: builder.mutation<Company, RequestBody<"/company", "patch">>({
      query: (data) => ({ url: "/company", method: "PATCH", data }),
      invalidatesTags: ["company", "timeEntries"],
    }),
    getOvertimePresets: builder.query<Schemas["OvertimePresets"], void>({
      query: () => ({ url: "/overtime-rules/presets" }),
    }),
    setOvertimeRule: builder.mutation<OvertimeRule, RequestBody<"/overtime-rules", "post">>({
      query: (data) => ({ url: "/overtime-rules", method: "POST", data }),
      invalidatesTags: ["company", "timeEntries"],
    }),
    cancelOvertimeRule: builder.mutation<void, string>({
      query: (ruleId) => ({ url: `/overtime-rules/${ruleId}`, method: "DELETE" }),
      invalidatesTags: ["company"],
    }),
    saveCostCode: builder.mutation<CostCode, { id?: string } & RequestBody<"/cost-codes", "post">>({
      query: ({ id, ...data }) =>
        id ? { url: `/cost-codes/${id}`, method: "PATCH", data } : { url: "/cost-codes", method: "POST", data },
      invalidatesTags: ["company"],
    }),
  }),
});

export const {
  useCancelOvertimeRuleMutation,
  useGetOvertimePresetsQuery,
  useSaveCostCodeMutation,
  useSetOvertimeRuleMutation,
  useUpdateCompanyMutation,
} = companyApi;
