import "@/services/native/intlPolyfills";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { getAdapter } from "axios";
import { registerRootComponent } from "expo";
import { getUptimeAsync } from "expo-device";
import { openSettings } from "expo-linking";

import { createApp } from "@/app/createApp";
import { FaceCamera } from "@/components/native/FaceCamera";
import { SignaturePad } from "@/components/native/SignaturePad";
import { SiteMap } from "@/components/native/SiteMap";
import type { Dependencies } from "@/services/dependencies";
import { createWebSocketGateway } from "@/services/live/webSocketGateway";
import { registerBackgroundSync } from "@/services/native/backgroundSync";
import { cameraPermission } from "@/services/native/cameraPermission";
import { createCrashReporter } from "@/services/native/crashReporter";
import { faceModel } from "@/services/native/faceModel";
import { cacheFiles, documentFiles } from "@/services/native/fileStores";
import { imagePicker } from "@/services/native/imagePicker";
import { keychain } from "@/services/native/keychain";
import { location } from "@/services/native/location";
import { createNetworkMonitor } from "@/services/native/network";
import { createSharing } from "@/services/native/sharing";
import { createStore } from "@/services/redux/store";

function createNativeDependencies(): Dependencies {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "");
  if (!apiUrl) {
    throw new Error("EXPO_PUBLIC_API_URL was not set when the bundle was built");
  }
  return {
    apiUrl,
    asyncStorage: AsyncStorage,
    cacheFiles,
    cameraPermission,
    crashReporter: createCrashReporter(),
    documentFiles,
    faceModel,
    httpAdapter: getAdapter("xhr"),
    imagePicker,
    keychain,
    location,
    network: createNetworkMonitor(apiUrl),
    pushGateway: createWebSocketGateway(apiUrl),
    sharing: createSharing(),
    system: { getUptimeMs: getUptimeAsync, openSettings },
    FaceCamera,
    SignaturePad,
    SiteMap,
  };
}

const dependencies = createNativeDependencies();
// The screens and the background task share one store, so that they never flush the queue concurrently.
const store = createStore(dependencies);
registerBackgroundSync(store).catch(dependencies.crashReporter.recordError);
registerRootComponent(createApp(dependencies, store));
