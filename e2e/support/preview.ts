import type { BrowserContext, Page } from "@playwright/test";

import type { PreviewControls } from "@/dev/preview/controls";

import { API_URL, RUNNING_PREVIEW_URL } from "./environment";

const LAUNCH_TIMEOUT_MS = 120_000;

/** The preview's controls, called from the test process. */
export type Device = {
  [Name in keyof PreviewControls]: (...args: Parameters<PreviewControls[Name]>) => Promise<void>;
};

/** The app on one simulated phone, with its own storage. */
export interface App {
  page: Page;
  device: Device;
  /** Starts the app again with its storage intact, at the deep link `path`. */
  launchAt(path: string): Promise<void>;
}

function createDevice(page: Page): Device {
  return new Proxy({} as Device, {
    get:
      (_target, name: keyof PreviewControls) =>
      (...args: unknown[]) =>
        page.evaluate((call) => Reflect.apply(window.hourbeam[call.name], undefined, call.args), { name, args }),
  });
}

/**
 * Runs in the page, so that saving a file does not reload a page under test. Playwright's `routeWebSocket` would
 * replace the app's own socket too.
 */
function disableMetroSockets(): void {
  window.WebSocket = new Proxy(WebSocket, {
    construct: (NativeWebSocket, [url, protocols]) =>
      /\/(hot|message)$/.test(url)
        ? Object.assign(new EventTarget(), { send: () => undefined, close: () => undefined })
        : new NativeWebSocket(url, protocols),
  });
}

export async function launchApp(context: BrowserContext): Promise<App> {
  if (RUNNING_PREVIEW_URL !== undefined) {
    await context.addInitScript(disableMetroSockets);
  }
  const page = await context.newPage();

  async function launchAt(path: string): Promise<void> {
    const [bundleResponse] = await Promise.all([
      page.waitForResponse((response) => response.request().resourceType() === "script", {
        timeout: LAUNCH_TIMEOUT_MS,
      }),
      page.goto(`${path}${path.includes("?") ? "&" : "?"}apiUrl=${API_URL}`, { timeout: LAUNCH_TIMEOUT_MS }),
    ]);
    if (bundleResponse.status() >= 400) {
      throw new Error(`The preview's bundle has status=${bundleResponse.status()}: ${await bundleResponse.text()}`);
    }
    await page.waitForFunction(() => "hourbeam" in window, undefined, { timeout: LAUNCH_TIMEOUT_MS });
  }

  await launchAt("/");
  return { page, device: createDevice(page), launchAt };
}
