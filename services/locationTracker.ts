import type { CrashReporter, Unsubscribe } from "@/services/device";
import type { LocationFix, LocationPermissionStatus, LocationProvider } from "@/services/location";
import { isAccurateFix } from "@/utils/geofence";

const MAX_FIX_AGE_MS = 30_000;

/** `disabled` means that the device-wide location switch is off. */
export type LocationAccess = LocationPermissionStatus | "disabled";

export interface LocationState {
  /** Null until the first reading. */
  access: LocationAccess | null;
  /** Null once it is older than `MAX_FIX_AGE_MS`. */
  fix: LocationFix | null;
}

/** Holds a recent fix, so that a punch does not wait for one. */
export class LocationTracker {
  private state: LocationState = { access: null, fix: null };
  private readonly listeners = new Set<() => void>();
  private consumerCount = 0;
  private subscription: Promise<Unsubscribe | void> | undefined;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly provider: LocationProvider,
    private readonly crashReporter: CrashReporter,
  ) {}

  readonly getState = (): LocationState => this.state;

  readonly addListener = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Never prompts. The receiver stays on until every caller has called its returned function. */
  startTracking(): Unsubscribe {
    this.consumerCount += 1;
    void this.refreshAccess({ canPrompt: false });
    return () => {
      this.consumerCount -= 1;
      this.updateSubscription();
    };
  }

  async refreshAccess({ canPrompt }: { canPrompt: boolean }): Promise<void> {
    const { permission } = this.provider;
    try {
      let status = await permission.getStatus();
      // Android can prompt for an upgrade from `approximate`, and from `blocked` once "Ask every time" is chosen.
      if (canPrompt && status !== "granted") {
        status = await permission.requestAccess();
      }
      // iOS reports the permission as denied while the device-wide switch is off, so the switch takes precedence.
      this.updateState({ access: (await this.provider.isServiceEnabled()) ? status : "disabled" });
    } catch (error) {
      this.crashReporter.recordError(error);
    }
    this.updateSubscription();
  }

  /** Prompts if needed. Resolves with an accurate fix, without access, or with whatever is held after `timeoutMs`. */
  async acquireFix(timeoutMs: number): Promise<LocationState> {
    await this.refreshAccess({ canPrompt: true });
    const stopTracking = this.startTracking();
    const state = await this.waitUntil(
      ({ access, fix }) => access !== "granted" || (fix !== null && isAccurateFix(fix)),
      timeoutMs,
    );
    stopTracking();
    return state;
  }

  private waitUntil(predicate: (state: LocationState) => boolean, timeoutMs: number): Promise<LocationState> {
    return new Promise((resolve) => {
      const finishWaiting = () => {
        clearTimeout(timer);
        removeListener();
        resolve(this.state);
      };
      const checkState = () => predicate(this.state) && finishWaiting();
      const timer = setTimeout(finishWaiting, timeoutMs);
      const removeListener = this.addListener(checkState);
      checkState();
    });
  }

  private updateSubscription(): void {
    if (this.consumerCount > 0 && this.state.access === "granted") {
      this.subscription ??= this.watchFixes().catch((error: unknown) => {
        this.subscription = undefined;
        this.crashReporter.recordError(error);
      });
    } else {
      void this.subscription?.then((unsubscribe) => unsubscribe?.());
      this.subscription = undefined;
      this.holdFix(null);
    }
  }

  private watchFixes(): Promise<Unsubscribe> {
    let fixCount = 0;
    return this.provider.watchFixes((fix) => {
      fixCount += 1;
      // The OS can start with its cached fix. Later timestamps are not checked, since the phone's clock may be wrong.
      const isCached = fixCount === 1 && Date.now() - fix.timestampMs > MAX_FIX_AGE_MS;
      if (!isCached) {
        this.holdFix(fix);
      }
    });
  }

  private holdFix(fix: LocationFix | null): void {
    clearTimeout(this.expiryTimer);
    if (fix !== null) {
      this.expiryTimer = setTimeout(() => this.holdFix(null), MAX_FIX_AGE_MS);
    }
    this.updateState({ fix });
  }

  private updateState(changes: Partial<LocationState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
