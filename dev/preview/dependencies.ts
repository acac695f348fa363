import AsyncStorage from "@react-native-async-storage/async-storage";
import { type AxiosAdapter, getAdapter } from "axios";

import demoLogins from "@/dev/demo/logins.json";
import demoProjects from "@/dev/demo/projects.json";
import { browserFaceAssets } from "@/dev/face/browserFaceAssets";
import { createFakeFaceDevices } from "@/dev/face/fakeFaceDevices";
import { FakeSignaturePad } from "@/dev/fakes/FakeSignaturePad";
import { FakeSiteMap } from "@/dev/fakes/FakeSiteMap";
import { createBrowserKeychain } from "@/dev/fakes/keyValueStores";
import { createFakeLocation, createFixAtDistance } from "@/dev/fakes/location";
import { createFakeNetwork } from "@/dev/fakes/network";
import { browserPhotoDevices } from "@/dev/photos/browserPhotoDevices";
import type { Dependencies } from "@/services/dependencies";
import { createWebSocketGateway } from "@/services/live/webSocketGateway";

const API_URL_KEY = "preview/apiUrl";

export type PreviewDependencies = ReturnType<typeof createPreviewDependencies>;

/** An `apiUrl` query parameter is remembered for the tab, because navigation rewrites the page's address. */
function getApiUrl(): string {
  const requestedUrl = new URLSearchParams(window.location.search).get("apiUrl");
  if (requestedUrl !== null) {
    sessionStorage.setItem(API_URL_KEY, requestedUrl);
  }
  return sessionStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000";
}

/** Signing out deletes the token on the server, so it is skipped for the toolbar's fixed tokens. */
const sendRequest: AxiosAdapter = async (config) => {
  const hasDemoToken = demoLogins.some(({ token }) => config.headers.Authorization === `Token ${token}`);
  if (hasDemoToken && config.url === "/auth/sign-out") {
    return { config, status: 204, statusText: "No Content", headers: {}, data: "" };
  }
  return getAdapter("xhr")(config);
};

export function createPreviewDependencies() {
  const [firstSite] = demoProjects;
  const network = createFakeNetwork(sendRequest, localStorage);
  return {
    ...createFakeFaceDevices(browserFaceAssets, localStorage),
    ...browserPhotoDevices,
    apiUrl: getApiUrl(),
    asyncStorage: AsyncStorage,
    crashReporter: { setUserId: () => undefined, recordError: console.warn },
    httpAdapter: network.httpAdapter,
    keychain: createBrowserKeychain(localStorage),
    location: createFakeLocation(firstSite ? createFixAtDistance(firstSite, 20) : null, localStorage),
    network,
    pushGateway: createWebSocketGateway(getApiUrl()),
    system: {
      getUptimeMs: async () => performance.now(),
      openSettings: async () =>
        window.alert("A phone opens its settings here. Use the toolbar to change a permission."),
    },
    SignaturePad: FakeSignaturePad,
    SiteMap: FakeSiteMap,
  } satisfies Dependencies;
}
