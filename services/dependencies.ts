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
import type { FileStore, Sharing } from "@/services/files";
import type { ImagePicker } from "@/services/imagePicker";
import type { PushGateway } from "@/services/live/pushGateway";
import type { LocationProvider, SiteMapProps } from "@/services/location";
import type { SignaturePadProps } from "@/services/signature";

/** All device I/O. An entry point supplies it to `createApp`. */
export interface Dependencies {
  apiUrl: string;
  asyncStorage: EnumerableKeyValueStore;
  /** The OS can delete these when storage runs low. */
  cacheFiles: FileStore;
  cameraPermission: Permission;
  crashReporter: CrashReporter;
  documentFiles: FileStore;
  faceModel: FaceModel;
  httpAdapter: AxiosAdapter;
  imagePicker: ImagePicker;
  keychain: KeyValueStore;
  location: LocationProvider;
  network: NetworkMonitor;
  pushGateway: PushGateway;
  sharing: Sharing;
  system: DeviceSystem;
  FaceCamera: ComponentType<FaceCameraProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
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
