export type Unsubscribe = () => void;

/** `denied` can still be requested again; `blocked` can only be changed in the system settings. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export interface Permission<Status = PermissionStatus> {
  getStatus(): Promise<Status>;
  requestAccess(): Promise<Status>;
}

/** String storage, implemented by both the keychain and AsyncStorage. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface EnumerableKeyValueStore extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  addListener(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeviceSystem {
  /** Stops during sleep, so a difference of two readings is a lower bound on elapsed time. */
  getUptimeMs(): Promise<number>;
  openSettings(): Promise<void>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError: (error: unknown) => void;
}
