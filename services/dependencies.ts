import type { AxiosAdapter } from "axios";
import { createContext, useContext } from "react";

import type {
  CrashReporter,
  DeviceSystem,
  EnumerableKeyValueStore,
  KeyValueStore,
  NetworkMonitor,
} from "@/services/device";
import type { LocationProvider } from "@/services/location";

/** All device I/O. An entry point supplies it to `createApp`. */
export interface Dependencies {
  apiUrl: string;
  asyncStorage: EnumerableKeyValueStore;
  crashReporter: CrashReporter;
  httpAdapter: AxiosAdapter;
  keychain: KeyValueStore;
  location: LocationProvider;
  network: NetworkMonitor;
  system: DeviceSystem;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === null) {
    throw new Error("useDependencies was called outside DependenciesContext");
  }
  return dependencies;
}
