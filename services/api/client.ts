import { type AxiosInstance, type AxiosRequestConfig, create as createAxiosInstance } from "axios";

import type { Dependencies } from "@/services/dependencies";

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiRequest = AxiosRequestConfig & { url: string };

export function createApiClient({ apiUrl, httpAdapter }: Pick<Dependencies, "apiUrl" | "httpAdapter">): AxiosInstance {
  return createAxiosInstance({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // Django reads a list as `id=1&id=2`; the default is `id[]=1&id[]=2`.
    paramsSerializer: { indexes: null },
  });
}

export function createAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Token ${token}` };
}
