import { baseApi } from "@/services/api/baseApi";
import { definePagedQuery, fetchAllPages } from "@/services/api/pagination";
import type { RequestBody, Schemas } from "@/services/api/types";

export type Alert = Schemas["Alert"];
export type AlertRecipient = Schemas["AlertRecipient"];
export type AlertRule = Schemas["AlertRule"];
export type AlertType = Alert["type"];

const alertsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getAlerts: builder.infiniteQuery(
      definePagedQuery<Alert>({ getRequest: () => ({ url: "/alerts" }), providesTags: ["alerts"] }),
    ),
    getAlert: builder.query<Alert, string>({
      query: (alertId) => ({ url: `/alerts/${encodeURIComponent(alertId)}` }),
      providesTags: ["alerts"],
    }),
    getUnreadAlerts: builder.query<Schemas["UnreadAlerts"], void>({
      query: () => ({ url: "/alerts/unread" }),
      providesTags: ["alerts"],
    }),
    markAlertRead: builder.mutation<void, string>({
      query: (alertId) => ({ url: `/alerts/${alertId}/read`, method: "POST" }),
      invalidatesTags: ["alerts"],
    }),
    markAllAlertsRead: builder.mutation<void, void>({
      query: () => ({ url: "/alerts/read-all", method: "POST" }),
      invalidatesTags: ["alerts"],
    }),
    getAlertRules: builder.query<AlertRule[], void>({
      queryFn: (_arg, _api, _options, baseQuery) => fetchAllPages(baseQuery, { url: "/alert-rules" }),
      providesTags: ["alerts", "projects"],
    }),
    getAlertRecipients: builder.query<AlertRecipient[], void>({
      queryFn: (_arg, _api, _options, baseQuery) => fetchAllPages(baseQuery, { url: "/alert-recipients" }),
      providesTags: ["users"],
    }),
    createAlertRule: builder.mutation<AlertRule, RequestBody<"/alert-rules", "post">>({
      query: (data) => ({ url: "/alert-rules", method: "POST", data }),
      invalidatesTags: ["alerts"],
    }),
    updateAlertRule: builder.mutation<AlertRule, RequestBody<"/alert-rules/{id}", "patch"> & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/alert-rules/${id}`, method: "PATCH", data }),
      invalidatesTags: ["alerts"],
    }),
    deleteAlertRule: builder.mutation<void, string>({
      query: (ruleId) => ({ url: `/alert-rules/${ruleId}`, method: "DELETE" }),
      invalidatesTags: ["alerts"],
    }),
  }),
});

export const {
  useCreateAlertRuleMutation,
  useDeleteAlertRuleMutation,
  useGetAlertQuery,
  useGetAlertRecipientsQuery,
  useGetAlertRulesQuery,
  useGetAlertsInfiniteQuery,
  useGetUnreadAlertsQuery,
  useMarkAlertReadMutation,
  useMarkAllAlertsReadMutation,
  useUpdateAlertRuleMutation,
} = alertsApi;
