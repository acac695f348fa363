import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createApp } from "@/app/createApp";
import { AppProcess } from "@/dev/testing/appProcess";
import { createTestPhone, getUserByRole, storeSession, type TestPhone } from "@/dev/testing/testPhone";
import type { CurrentUser, Role } from "@/services/api/types";
import type { AppStore } from "@/services/redux/store";
import { selectSessionStatus } from "@/services/session";

interface RenderOptions {
  /** With null the app starts signed out, and `user` is the worker. */
  role: Role | null;
  /** Runs before the launch. */
  prepare?: (context: TestPhone & { user: CurrentUser }) => unknown;
  /** The deep link that launches the app. */
  url?: string;
}

export interface RenderedApp extends TestPhone {
  user: CurrentUser;
  store: AppStore;
  /** Kills the app once its started writes have finished, launches it over the same storage and returns the new store. */
  restartApp: (url?: string) => Promise<AppStore>;
}

async function launchApp(phone: TestPhone, url: string | undefined): Promise<AppProcess> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
  const appProcess = new AppProcess(phone);
  const App = createApp(appProcess.dependencies, appProcess.store);
  await render(<App />);
  await waitFor(() => expect(selectSessionStatus(appProcess.store.getState())).not.toBe("starting"));
  return appProcess;
}

/** Renders the whole app over fakes and the in-memory server. */
export async function renderApp({ role, prepare, url }: RenderOptions): Promise<RenderedApp> {
  const phone = createTestPhone();
  const user = getUserByRole(phone, role ?? "worker");
  await prepare?.({ ...phone, user });
  if (role !== null) {
    await storeSession(phone, user);
  }
  let appProcess = await launchApp(phone, url);

  async function restartApp(restartUrl?: string): Promise<AppStore> {
    await act(() => appProcess.waitForWrites());
    appProcess.killProcess();
    await screen.unmount();
    appProcess = await launchApp(phone, restartUrl);
    return appProcess.store;
  }

  return { ...phone, user, store: appProcess.store, restartApp };
}
