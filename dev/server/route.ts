import type { Database } from "@/dev/server/database";
import type { Page } from "@/services/api/pagination";
import type { ApiPath, CurrentUser, HttpMethod, QueryParams, RequestBody, ResponseBody } from "@/services/api/types";

type PathParams<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : unknown;

interface RouteRequest<Path extends ApiPath, Method extends HttpMethod> {
  database: Database;
  /** Reading it answers 401 unless the request has a valid token. */
  user: CurrentUser;
  params: PathParams<Path>;
  query: QueryParams<Path>;
  body: RequestBody<Path, Method>;
}

export interface Route {
  method: HttpMethod;
  path: ApiPath;
  handleRequest(request: Record<"database" | "user" | "params" | "query" | "body", unknown>): unknown;
}

/** Thrown by a route to answer with an error. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields?: Record<string, string>,
  ) {
    super(`status=${status}, code=${code}`);
  }
}

export function defineRoute<Method extends HttpMethod, Path extends ApiPath>(
  method: Method,
  path: Path,
  handleRequest: (
    request: RouteRequest<Path, Method>,
  ) => ResponseBody<Path, Method> | Promise<ResponseBody<Path, Method>>,
): Route {
  return { method, path, handleRequest };
}

export function createPage<Row>(results: Row[]): Page<Row> {
  return { results, nextCursor: null };
}

/** Answers 404 if no row has `id`. */
export function getRowById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (row === undefined) {
    throw new HttpError(404, "not_found");
  }
  return row;
}
