import { AxiosError, isAxiosError } from "axios";
import { z } from "zod";

const errorBodySchema = z.object({
  code: z.string(),
  detail: z.string(),
  fields: z.record(z.string(), z.string()).default({}),
});

const apiErrorSchema = errorBodySchema.extend({ status: z.number().nullable() });

/** `status` is null when no response arrived. `fields` maps the path of each invalid input to a code. */
export type ApiError = z.infer<typeof apiErrorSchema>;

function convertAxiosError({ response, code, message }: AxiosError): ApiError {
  if (response === undefined) {
    const connectionCode = code === AxiosError.ETIMEDOUT ? "timeout" : "network_error";
    return { status: null, code: connectionCode, detail: message, fields: {} };
  }
  // A proxy's error page and Django's 500 page are not JSON.
  const body = errorBodySchema.safeParse(response.data).data ?? { code: "server_error", detail: message, fields: {} };
  return { status: response.status, ...body };
}

export function toApiError(error: unknown): ApiError {
  if (isAxiosError(error)) {
    return convertAxiosError(error);
  }
  const apiError = apiErrorSchema.safeParse(error).data;
  return apiError ?? { status: null, code: "unexpected_error", detail: String(error), fields: {} };
}

/** The server answers 403 for a colleague's record and 404 for another company's. A proxy's 403 or 404 does not count. */
export function isAccessDenied(error: unknown): boolean {
  const { status, code } = toApiError(error);
  return (status === 403 || status === 404) && code !== "server_error";
}

export function isConnectionError(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === "network_error" || code === "timeout";
}

/** True for a fault in the app, which is worth a crash report, and false for a failed request. */
export function isUnexpectedError(error: unknown): boolean {
  return toApiError(error).code === "unexpected_error";
}
