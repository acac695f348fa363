import { AppProcess } from "@/dev/testing/appProcess";
import { createTestPhone, getUserByRole, storeSession, type TestPhone } from "@/dev/testing/testPhone";
import { baseApi } from "@/services/api/baseApi";
import type { AppStore } from "@/services/redux/store";
import { restoreSession, selectSessionStatus } from "@/services/session";
import { readSession } from "@/services/session/sessionStorage";

/** Waits for running flushes, queries and session changes, and for the writes of their results. Starts no flush. */
export function waitUntilIdle(store: AppStore): Promise<void> {
  return store.dispatch(async (dispatch, getState, context) => {
    const { readCache, runFileUploads, runFlush, runSessionChange } = context;
    await runFlush(async () => undefined);
    await runFileUploads(async () => undefined);
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    await Promise.allSettled(Object.keys(getState().api.queries).map((cacheKey) => readCache.waitForWrite(cacheKey)));
    await runSessionChange(() => readSession(context));
  });
}

/** Starts the app's services on `phone` without rendering a screen. */
export async function startApp(phone: TestPhone): Promise<AppProcess> {
  const appProcess = new AppProcess(phone);
  await appProcess.store.dispatch(restoreSession());
  if (selectSessionStatus(appProcess.store.getState()) === "signedIn") {
    await waitUntilIdle(appProcess.store);
  }
  return appProcess;
}

/** Like `renderApp({ role: "worker" })`, for tests of services. */
export async function startSignedInApp() {
  const phone = createTestPhone();
  const user = getUserByRole(phone, "worker");
  await storeSession(phone, user);
  let appProcess = await startApp(phone);

  async function restartApp(): Promise<AppStore> {
    appProcess.killProcess();
    appProcess = await startApp(phone);
    return appProcess.store;
  }

  return { ...phone, user, appProcess, store: appProcess.store, restartApp };
}
