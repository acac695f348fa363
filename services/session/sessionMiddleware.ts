import { createListenerMiddleware, type Middleware } from "@reduxjs/toolkit";

import { offlineApi } from "@/services/api/offlineQueries";
import type { AppDispatch, RootState } from "@/services/redux/store";
import type { ThunkContext } from "@/services/redux/thunkContext";
import { selectIsSignedInAs, tokenRejected, userRefreshed } from "@/services/session/sessionSlice";
import { writeSessionUser } from "@/services/session/sessionStorage";
import { expireSession } from "@/services/session/sessionThunks";

/** Ends the session on a 401, and keeps the stored user equal to the last `GET /me`. */
export function createSessionMiddleware(context: ThunkContext): Middleware<object, RootState, AppDispatch> {
  const { getCurrentUser } = offlineApi.endpoints;
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>({
    onError: context.crashReporter.recordError,
  });

  startListening({
    actionCreator: tokenRejected,
    effect: ({ payload: token }, { dispatch }) => dispatch(expireSession(token)),
  });
  startListening({
    matcher: getCurrentUser.matchFulfilled,
    effect: async (_action, { dispatch, getState }) => {
      // Unlike the action's payload, the cached value keeps its identity while the user is unchanged.
      const user = getCurrentUser.select()(getState()).data;
      if (user !== undefined && selectIsSignedInAs(getState(), user.id)) {
        dispatch(userRefreshed(user));
        await writeSessionUser(context, user);
      }
    },
  });
  return middleware;
}
