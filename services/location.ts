import type { Permission, PermissionStatus, Unsubscribe } from "@/services/device";
import type { Coordinates } from "@/utils/geofence";

export interface LocationFix extends Coordinates {
  accuracyM: number;
  isMocked: boolean;
  timestampMs: number;
}

/** `approximate` is a grant without precise location, which is too coarse for a geofence. */
export type LocationPermissionStatus = PermissionStatus | "approximate";

export interface LocationProvider {
  permission: Permission<LocationPermissionStatus>;
  /** Whether the device-wide location switch is on. */
  isServiceEnabled(): Promise<boolean>;
  /** `listener` might never be called, so callers apply their own timeout. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
}

export interface SiteMapProps {
  pin: Coordinates | null;
  radiusM: number;
  /** Omitted for a read-only map. */
  onPinChange?: (pin: Coordinates) => void;
}
