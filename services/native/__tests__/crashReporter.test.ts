import { createCrashReporter } from "../crashReporter";

const mockCrashlyticsHandler = jest.fn();
const mockGetCrashlytics = () => ErrorUtils.setGlobalHandler(mockCrashlyticsHandler);

jest.mock("expo-constants", () => ({ expoConfig: { extra: { isCrashlyticsEnabled: true } } }));
jest.mock("@react-native-firebase/crashlytics", () => ({ getCrashlytics: mockGetCrashlytics }));

test("redacts an uncaught error before Crashlytics receives it", () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new Error(`Could not read ${"a1".repeat(20)}`), true);

  expect(mockCrashlyticsHandler).toHaveBeenCalledWith(new Error("Could not read [redacted]"), true);
});
