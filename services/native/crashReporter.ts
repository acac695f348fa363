import type * as CrashlyticsModule from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

import { createCrashReport } from "@/services/crashReports";
import type { CrashReporter } from "@/services/device";

/** Must run after `getCrashlytics`, which installs the global handler that this wraps. */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(createCrashReport(error), isFatal));
}

function createCrashlyticsReporter(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import throws in a build without Firebase.
  const sdk: typeof CrashlyticsModule = require("@react-native-firebase/crashlytics");
  const { getCrashlytics, recordError, setUserId } = sdk;
  const crashlytics = getCrashlytics();
  redactUncaughtErrors();
  return {
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ""),
    recordError: (error) => recordError(crashlytics, createCrashReport(error)),
  };
}

export function createCrashReporter(): CrashReporter {
  if (Constants.expoConfig?.extra?.isCrashlyticsEnabled) {
    return createCrashlyticsReporter();
  }
  return { setUserId: () => undefined, recordError: (error) => console.error(createCrashReport(error)) };
}
