import { baseApi } from "@/services/api/baseApi";
import { createAuthorizationHeader } from "@/services/api/client";
import { isConnectionError } from "@/services/api/errors";
import { subscribeToOfflineQueries } from "@/services/api/offlineQueries";
import { sendApiRequest } from "@/services/api/sendApiRequest";
import type { CurrentUser, RequestBody, ResponseBody } from "@/services/api/types";
import type { AppThunk } from "@/services/redux/store";
import {
  selectSessionStatus,
  selectToken,
  type Session,
  sessionClosed,
  sessionOpened,
  type SignInNoticeCode,
  startFailed,
} from "@/services/session/sessionSlice";
import {
  readSession,
  readSignInNotice,
  removeSession,
  unlockStorage,
  writeSession,
  writeSignInNotice,
} from "@/services/session/sessionStorage";
import { loadUserRecords } from "@/services/storage/userRecords";
import { flushSyncQueue } from "@/services/sync/flushSyncQueue";
import { loadQueue } from "@/services/sync/queueStorage";

function openSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { crashReporter, readCache }) => {
    const userId = session.user.id;
    await readCache.loadQueries(userId);
    await dispatch(loadQueue(userId));
    await dispatch(loadUserRecords(userId));
    crashReporter.setUserId(userId);
    dispatch(baseApi.util.resetApiState());
    dispatch(sessionOpened(session));
    dispatch(subscribeToOfflineQueries());
    void dispatch(flushSyncQueue());
  };
}

/** Ends the session on this phone. The token stays valid on the server. */
export function closeSession(notice: SignInNoticeCode | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await removeSession(context);
    context.crashReporter.setUserId(null);
    dispatch(sessionClosed(notice));
    dispatch(baseApi.util.resetApiState());
  };
}

/** Resumes the stored session without using the network. Does nothing once it has succeeded. */
export function restoreSession(): AppThunk<Promise<void>> {
  return (dispatch, getState, context) =>
    context.runSessionChange(async () => {
      const status = selectSessionStatus(getState());
      if (status === "signedIn" || status === "signedOut") {
        return;
      }
      try {
        await unlockStorage(context);
        await context.serverClock.loadAnchor(context.encryptedStorage);
        const session = await readSession(context);
        // Closing also removes what an interrupted sign-out, or an earlier installation on iOS, left behind.
        await dispatch(session === null ? closeSession(await readSignInNotice(context)) : openSession(session));
      } catch (error) {
        context.crashReporter.recordError(error);
        dispatch(startFailed());
      }
    });
}

export function signInWithToken(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const user = await dispatch(sendApiRequest<CurrentUser>({ url: "/me", headers: createAuthorizationHeader(token) }));
    await context.runSessionChange(async () => {
      await writeSession(context, { token, user });
      await dispatch(openSession({ token, user }));
    });
  };
}

/** Throws an `ApiError` if the code is refused. */
export function signIn(credentials: RequestBody<"/auth/verify", "post">): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { token } = await dispatch(
      sendApiRequest<ResponseBody<"/auth/verify", "post">>({ url: "/auth/verify", method: "POST", data: credentials }),
    );
    await dispatch(signInWithToken(token));
  };
}

/** Does not wait for the server, so that it works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, getState, { apiClient, crashReporter, runSessionChange }) =>
    runSessionChange(async () => {
      const token = selectToken(getState());
      if (token === null) {
        return;
      }
      await dispatch(closeSession(null));
      apiClient.post("/auth/sign-out", undefined, { headers: createAuthorizationHeader(token) }).catch((error) => {
        if (!isConnectionError(error)) {
          crashReporter.recordError(error);
        }
      });
    });
}

/** Ignores a `rejectedToken` from an earlier session, whose response arrived late. */
export function expireSession(rejectedToken: string): AppThunk<Promise<void>> {
  return (dispatch, getState, context) =>
    context.runSessionChange(async () => {
      if (selectToken(getState()) === rejectedToken) {
        await writeSignInNotice(context, "sessionExpired");
        await dispatch(closeSession("sessionExpired"));
      }
    });
}
