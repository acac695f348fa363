import type { components, paths } from "@/services/api/schema";

export type Schemas = components["schemas"];
export type ApiPath = keyof paths;
export type HttpMethod = "get" | "post" | "put" | "patch" | "delete";

type JsonContent<Message> = Message extends { content: { "application/json": infer Body } } ? Body : void;

export type QueryParams<Path extends ApiPath> = paths[Path] extends { get: { parameters: { query?: infer Params } } }
  ? NonNullable<Params>
  : never;

export type RequestBody<Path extends ApiPath, Method extends HttpMethod> = paths[Path][Method] extends {
  requestBody?: infer Message;
}
  ? JsonContent<NonNullable<Message>>
  : never;

export type ResponseBody<Path extends ApiPath, Method extends HttpMethod> = paths[Path][Method] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export type Company = Schemas["Company"];
export type CostCode = Schemas["CostCode"];
export type CurrentUser = Schemas["Me"];
export type FaceTemplate = Schemas["FaceTemplate"];
export type Project = Schemas["Project"];
export type Role = CurrentUser["role"];
export type TimeEntry = Schemas["TimeEntry"];
