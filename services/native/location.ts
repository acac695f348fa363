import * as Location from "expo-location";

import type { LocationPermissionStatus, LocationProvider } from "@/services/location";

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 2_000,
  // A worker who stands still needs fresh fixes too.
  distanceInterval: 0,
  // Android's Location Accuracy dialog backgrounds the app, so declining it would restart the watch and reopen it.
  mayShowUserSettingsDialog: false,
};

function toPermissionStatus(response: Location.LocationPermissionResponse): LocationPermissionStatus {
  if (response.granted) {
    return response.ios?.accuracy === "reduced" || response.android?.accuracy === "coarse" ? "approximate" : "granted";
  }
  if (response.status === Location.PermissionStatus.UNDETERMINED) {
    return "undetermined";
  }
  return response.canAskAgain ? "denied" : "blocked";
}

export const location: LocationProvider = {
  permission: {
    getStatus: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  },
  isServiceEnabled: Location.hasServicesEnabledAsync,
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, ({ coords, mocked, timestamp }) => {
      // The geofence rule cannot use a fix of unknown accuracy. iOS marks an invalid fix with a negative one.
      if (coords.accuracy !== null && coords.accuracy >= 0) {
        const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
        listener({ lat, lng, accuracyM, isMocked: mocked === true, timestampMs: timestamp });
      }
    });
    return () => subscription.remove();
  },
};
