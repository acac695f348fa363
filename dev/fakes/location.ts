import { createFakeState, type FakeState } from "@/dev/fakes/fakeState";
import type { LocationPermissionStatus, LocationProvider } from "@/services/location";
import { offsetCoordinates } from "@/utils/coordinates";
import type { Coordinates, Geofence } from "@/utils/geofence";

const FIX_INTERVAL_MS = 2_000;

export interface FakeFix extends Coordinates {
  accuracyM: number;
  isMocked?: boolean;
}

interface LocationState {
  /** With null, the provider never answers. */
  fix: FakeFix | null;
  permission: LocationPermissionStatus;
  isServiceEnabled: boolean;
}

export interface FakeLocation extends LocationProvider {
  state: FakeState<LocationState>;
  setFix: (fix: FakeFix | null) => void;
  /** A request grants an `undetermined` permission and leaves any other unchanged. */
  setPermission: (permission: LocationPermissionStatus) => void;
  setServiceEnabled: (isServiceEnabled: boolean) => void;
}

/** Returns a fix `distanceM` north of the pin of `site`. */
export function createFixAtDistance(site: Geofence, distanceM: number, accuracyM = 10): FakeFix {
  return { ...offsetCoordinates({ lat: site.siteLat, lng: site.siteLng }, { northM: distanceM, eastM: 0 }), accuracyM };
}

export function createFakeLocation(initialFix: FakeFix | null, storage?: Storage): FakeLocation {
  const initialState: LocationState = { fix: initialFix, permission: "granted", isServiceEnabled: true };
  const state = createFakeState("location", initialState, storage);

  return {
    state,
    setFix: (fix) => state.updateState({ fix }),
    setPermission: (permission) => state.updateState({ permission }),
    setServiceEnabled: (isServiceEnabled) => state.updateState({ isServiceEnabled }),
    permission: {
      getStatus: async () => state.getState().permission,
      async requestAccess() {
        if (state.getState().permission === "undetermined") {
          state.updateState({ permission: "granted" });
        }
        return state.getState().permission;
      },
    },
    isServiceEnabled: async () => state.getState().isServiceEnabled,
    async watchFixes(listener) {
      function emitFix() {
        const { fix, permission, isServiceEnabled } = state.getState();
        if (fix !== null && permission === "granted" && isServiceEnabled) {
          listener({ isMocked: false, ...fix, timestampMs: Date.now() });
        }
      }
      const timer = setInterval(emitFix, FIX_INTERVAL_MS);
      const unsubscribe = state.subscribe(emitFix);
      emitFix();
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
