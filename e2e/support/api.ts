import createClient, { type Client } from "openapi-fetch";

import type { paths } from "@/services/api/schema";

import { API_URL } from "./environment";
import { readSignInCode } from "./mail";

export type ApiClient = Client<paths>;

export function createApiClient(token?: string): ApiClient {
  return createClient<paths>({ baseUrl: API_URL, headers: token ? { Authorization: `Token ${token}` } : {} });
}

/** Returns a successful response's body, and throws for any other status. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned status=${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

export async function requestToken(email: string): Promise<string> {
  const api = createApiClient();
  await getData(api.POST("/auth/code", { body: { email } }));
  const { token } = await getData(api.POST("/auth/verify", { body: { email, code: await readSignInCode(email) } }));
  return token;
}
