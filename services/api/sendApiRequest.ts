import { type ApiRequest, createAuthorizationHeader } from "@/services/api/client";
import { toApiError } from "@/services/api/errors";
import type { AppThunk } from "@/services/redux/store";
import { selectToken, tokenRejected } from "@/services/session/sessionSlice";

/** Sends `request` as the signed-in user and returns the response body. Throws an `ApiError`. */
export function sendApiRequest<Body>(request: ApiRequest): AppThunk<Promise<Body>> {
  return async (dispatch, getState, { apiClient, crashReporter, serverClock }) => {
    const token = selectToken(getState());
    const headers = { ...(token !== null && createAuthorizationHeader(token)), ...request.headers };
    try {
      const response = await apiClient.request<Body>({ ...request, headers });
      serverClock.recordDateHeader(String(response.headers.date)).catch(crashReporter.recordError);
      return response.data;
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError.status === 401 && token !== null) {
        dispatch(tokenRejected(token));
      }
      throw apiError;
    }
  };
}
