import type { AxiosAdapter } from "axios";
import { type ComponentType, createContext, useContext } from "react";

import type {
  CrashReporter,
  DeviceSystem,
  EnumerableKeyValueStore,
  KeyValueStore,
  NetworkMonitor,
  Permission,
} from "@/services/device";
import type { FaceCameraProps } from "@/services/face/camera";
import type { FaceModel } from "@/services/face/model";
import type { PushGateway } from "@/services/live/pushGateway";
import type { LocationProvider, SiteMapProps } from "@/services/location";

/** All device I/O. An entry point supplies it to `createApp`. */
export interface Dependencies {
  apiUrl: string;
  asyncStorage: EnumerableKeyValueStore;
  cameraPermission: Permission;
  crashReporter: CrashReporter;
  faceModel: FaceModel;
  httpAdapter: AxiosAdapter;
  keychain: KeyValueStore;
  location: LocationProvider;
  network: NetworkMonitor;
  pushGateway: PushGateway;
  system: DeviceSystem;
  FaceCamera: ComponentType<FaceCameraProps>;
  SiteMap: ComponentType<SiteMapProps>;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === null) {
    throw new Error("useDependencies was called outside DependenciesContext");
  }
  return dependencies;
}
