import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import { getAdapter } from "axios";

import { type ApiRequest, createApiClient } from "@/services/api/client";
import { isAccessDenied, isConnectionError, toApiError } from "@/services/api/errors";

/** Sends `request` to a loopback server, and returns the response body or the `ApiError`. */
async function sendRequest(listener: RequestListener, request: ApiRequest = { url: "/me" }): Promise<unknown> {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  try {
    return (await createApiClient({ apiUrl, httpAdapter: getAdapter("http") }).request({ ...request, proxy: false }))
      .data;
  } catch (error) {
    return toApiError(error);
  } finally {
    server.close().closeAllConnections();
  }
}

test("requests time out after 15 s", () => {
  expect(createApiClient({ apiUrl: "", httpAdapter: jest.fn() }).defaults.timeout).toBe(15_000);
});

test("list parameters are repeated, text is escaped and null is omitted", async () => {
  const params = { status: ["open", "closed"], search: "a&b=c", cursor: null };

  const url = await sendRequest((request, response) => response.end(request.url), { url: "/users", params });

  expect(url).toBe("/users?status=open&status=closed&search=a%26b%3Dc");
});

test("an error response keeps its status, code and fields", async () => {
  const body = { code: "invalid_input", detail: "name is blank", fields: { name: "blank" } };

  const error = await sendRequest((_request, response) => response.writeHead(400).end(JSON.stringify(body)));

  expect(error).toEqual({ status: 400, ...body });
});

test("a proxy's HTML error page is a server error", async () => {
  const error = await sendRequest((_request, response) => response.writeHead(502).end("<h1>Bad Gateway</h1>"));

  expect(error).toMatchObject({ status: 502, code: "server_error" });
});

test("a server that never answers gives a timeout", async () => {
  expect(await sendRequest(() => undefined, { url: "/me", timeout: 20 })).toMatchObject({ code: "timeout" });
});

test("a dropped connection is a connection error", async () => {
  expect(isConnectionError(await sendRequest((request) => request.socket.destroy()))).toBe(true);
});

test.each([403, 404])("the API's %i means that access is denied", (status) => {
  expect(isAccessDenied({ status, code: "access_denied", detail: "" })).toBe(true);
});

test.each([403, 404])("a proxy's %i page does not mean that access is denied", async (status) => {
  expect(isAccessDenied(await sendRequest((_request, response) => response.writeHead(status).end("Blocked")))).toBe(
    false,
  );
});
