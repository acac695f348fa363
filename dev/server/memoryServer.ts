import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";

import { createDatabase, type Database } from "@/dev/server/database";
import { HttpError, type Route } from "@/dev/server/route";
import { routes } from "@/dev/server/routes";
import type { ApiPath, CurrentUser, HttpMethod } from "@/services/api/types";

/** With `lost_response` the server handles the request; with the others it does not. */
type Failure = HttpError | "network_error" | "timeout" | "lost_response";

/** Wraps a route. `handleRequest` runs it and returns the response body. */
type Interceptor = (handleRequest: () => Promise<unknown>) => Promise<unknown>;

interface ReceivedRequest {
  method: string;
  url: string;
  query: Record<string, unknown>;
  body: unknown;
}

function matchPath(path: ApiPath, url: string): RegExpMatchArray | null {
  return url.match(`^${path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
}

function serializeBody(body: unknown): Uint8Array | string {
  return Buffer.isBuffer(body) ? body : (JSON.stringify(body) ?? "");
}

function authenticateRequest(database: Database, config: InternalAxiosRequestConfig): CurrentUser {
  const userId = database.userIdsByToken.get(String(config.headers.Authorization).replace("Token ", ""));
  const user = database.users.find(({ id }) => id === userId);
  if (user === undefined) {
    throw new HttpError(401, "invalid_token");
  }
  return user;
}

/** Stands in for the API in Jest. It stores and returns records, and implements no pay rule. */
export class MemoryServer {
  readonly database = createDatabase();
  readonly requests: ReceivedRequest[] = [];
  /** The time in each response's `Date` header. */
  getTimeMs = () => Date.now();
  private readonly routes = [...routes];
  private readonly interceptors = new Map<string, Interceptor>();

  /** Takes precedence over an existing route with the same method and path. */
  addRoute(route: Route): void {
    this.routes.unshift(route);
  }

  /** Returns a function that removes `interceptor`. */
  interceptRequests(method: HttpMethod, path: ApiPath, interceptor: Interceptor): () => void {
    this.interceptors.set(`${method} ${path}`, interceptor);
    return () => this.interceptors.delete(`${method} ${path}`);
  }

  /** Returns a function that ends the failure. */
  failRequests(method: HttpMethod, path: ApiPath, failure: Failure = new HttpError(500, "server_error")): () => void {
    return this.interceptRequests(method, path, async (handleRequest) => {
      if (failure instanceof HttpError) {
        throw failure;
      }
      if (failure === "lost_response") {
        await handleRequest();
      }
      throw new AxiosError(failure, failure === "timeout" ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK);
    });
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const response = { config, statusText: "", headers: { date: new Date(this.getTimeMs()).toUTCString() } };
    try {
      return { ...response, status: 200, data: await this.routeRequest(config) };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, code, message: detail, fields } = error;
      throw new AxiosError(detail, undefined, config, null, { ...response, status, data: { code, detail, fields } });
    }
  };

  private routeRequest(config: InternalAxiosRequestConfig): Promise<unknown> {
    const { database } = this;
    const { method = "get", url = "", params: query = {}, data } = config;
    const body: unknown = typeof data === "string" ? JSON.parse(data) : data;
    this.requests.push({ method, url, query, body });

    const candidates = this.routes.filter((route) => route.method === method && matchPath(route.path, url));
    const route = candidates.find(({ path }) => path === url) ?? candidates[0];
    if (route === undefined) {
      throw new HttpError(501, "route_not_defined");
    }
    const params = matchPath(route.path, url)?.groups;
    const request = {
      database,
      params,
      query,
      body,
      get user() {
        return authenticateRequest(database, config);
      },
    };
    const handleRequest = async () => serializeBody(await route.handleRequest(request));
    return this.interceptors.get(`${method} ${route.path}`)?.(handleRequest) ?? handleRequest();
  }
}
