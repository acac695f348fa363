import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { CurrentUser } from "@/services/api/types";

type SessionStatus = "starting" | "startFailed" | "signedOut" | "signedIn";

/** Why the user was signed out without asking for it. */
export type SignInNoticeCode = "keyLost" | "sessionExpired";

interface SessionState {
  status: SessionStatus;
  token: string | null;
  /** Outlives the session, because a signed-in screen or sheet can render once more while it unmounts. */
  lastUser: CurrentUser | null;
  signInNotice: SignInNoticeCode | null;
}

export interface Session {
  token: string;
  user: CurrentUser;
}

const initialState: SessionState = { status: "starting", token: null, lastUser: null, signInNotice: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    startFailed(state) {
      state.status = "startFailed";
    },
    sessionOpened(_state, { payload: { token, user } }: PayloadAction<Session>): SessionState {
      return { status: "signedIn", token, lastUser: user, signInNotice: null };
    },
    sessionClosed(state, { payload: signInNotice }: PayloadAction<SignInNoticeCode | null>) {
      state.status = "signedOut";
      state.token = null;
      state.signInNotice = signInNotice;
    },
    userRefreshed(state, { payload: user }: PayloadAction<CurrentUser>) {
      state.lastUser = user;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectToken: (state) => state.token,
    selectCurrentUser: (state) => (state.status === "signedIn" ? state.lastUser : null),
    selectSignInNotice: (state) => state.signInNotice,
  },
});

/** The server answered 401 to the token in the payload. */
export const tokenRejected = createAction<string>("session/tokenRejected");
export const { startFailed, sessionOpened, sessionClosed, userRefreshed } = sessionSlice.actions;
export const { selectSessionStatus, selectToken, selectCurrentUser, selectSignInNotice } = sessionSlice.selectors;

/** For work that awaits, during which `userId` can sign out and another user can sign in. */
export function selectIsSignedInAs(state: { session: SessionState }, userId: string): boolean {
  return selectCurrentUser(state)?.id === userId;
}

export function requireUserId(state: { session: SessionState }): string {
  const user = selectCurrentUser(state);
  if (user === null) {
    throw new Error(`Session has status=${state.session.status}, expected signedIn`);
  }
  return user.id;
}
