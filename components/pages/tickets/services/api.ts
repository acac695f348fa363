import { baseApi, OTHERS_TIME_TAG } from "@/services/api/baseApi";
import { definePagedQuery, fetchAllPages } from "@/services/api/pagination";
import type { QueryParams, RequestBody, Schemas } from "@/services/api/types";

export type ClockedTime = Schemas["ClockedTime"];
type PricingOptions = RequestBody<"/tickets/{id}/pricing-preview", "post">;
export type RateClass = Schemas["RateClass"];
export type Ticket = Schemas["Ticket"];
export type TicketFilter = Pick<QueryParams<"/tickets">, "projectId" | "status">;
export type TicketOptions = Schemas["TicketOptions"];
export type TicketPricing = Schemas["TicketPricing"];

export const ticketsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getTickets: builder.infiniteQuery(
      definePagedQuery<Ticket, TicketFilter>({
        getRequest: (params) => ({ url: "/tickets", params }),
        providesTags: ["projects", "tickets"],
      }),
    ),
    /** Takes no argument, so the read cache never evicts it. */
    getRecentTickets: builder.query<Ticket[], void>({
      query: () => ({ url: "/tickets/recent" }),
      providesTags: ["projects", "tickets"],
    }),
    getTicket: builder.query<Ticket, string>({
      query: (ticketId) => ({ url: `/tickets/${encodeURIComponent(ticketId)}` }),
      providesTags: ["tickets"],
    }),
    getTicketOptions: builder.query<TicketOptions, string>({
      query: (projectId) => ({ url: "/tickets/options", params: { projectId } }),
      providesTags: ["company", "projects", "tickets"],
    }),
    getClockedTime: builder.query<ClockedTime[], QueryParams<"/tickets/clocked-time">>({
      query: (params) => ({ url: "/tickets/clocked-time", params }),
      providesTags: [OTHERS_TIME_TAG],
    }),
    getPricingPreview: builder.query<TicketPricing, PricingOptions & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/tickets/${id}/pricing-preview`, method: "POST", data }),
      providesTags: ["company"],
    }),
    approveTicket: builder.mutation<Ticket, RequestBody<"/tickets/{id}/approve", "post"> & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/tickets/${id}/approve`, method: "POST", data }),
      // A refusal can mean that a rate class has changed.
      invalidatesTags: (_ticket, error) => (error ? ["company", "tickets"] : ["tickets"]),
    }),
    rejectTicket: builder.mutation<Ticket, { id: string; reason: string }>({
      query: ({ id, ...data }) => ({ url: `/tickets/${id}/reject`, method: "POST", data }),
      invalidatesTags: ["tickets"],
    }),
    emailTicket: builder.mutation<void, { id: string; email: string }>({
      query: ({ id, ...data }) => ({ url: `/tickets/${id}/email`, method: "POST", data }),
    }),
    getRateClasses: builder.query<RateClass[], void>({
      queryFn: (_arg, _api, _options, baseQuery) => fetchAllPages(baseQuery, { url: "/rate-classes" }),
      providesTags: ["company"],
    }),
    saveRateClass: builder.mutation<RateClass, RequestBody<"/rate-classes", "post"> & { id?: string }>({
      query: ({ id, ...data }) =>
        id === undefined
          ? { url: "/rate-classes", method: "POST", data }
          : { url: `/rate-classes/${id}`, method: "PATCH", data },
      invalidatesTags: ["company"],
    }),
  }),
});

export const {
  useApproveTicketMutation,
  useEmailTicketMutation,
  useGetClockedTimeQuery,
  useGetPricingPreviewQuery,
  useGetRateClassesQuery,
  useGetRecentTicketsQuery,
  useGetTicketOptionsQuery,
  useGetTicketQuery,
  useGetTicketsInfiniteQuery,
  useRejectTicketMutation,
  useSaveRateClassMutation,
} = ticketsApi;
