// Lets this file and its plugins import other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { theme } from "./constants/theme";
import englishPermissionTexts from "./locales/permissions/en.json";
import { version } from "./package.json";
import { FIREBASE_FILES, isFirebaseConfigured } from "./plugins/firebaseFiles";
import { privacyManifests } from "./plugins/privacyManifests";

const applicationId = process.env.APPLICATION_ID ?? "com.hourbeam.app";
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const firebasePlugins: ExpoConfig["plugins"] = [
  // Swift Package Manager rejects the static linkage that Firebase's pods need.
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } }],
  "./plugins/withFirebaseInitialization.ts",
];

const config: ExpoConfig = {
  name: "Hourbeam",
  slug: "hourbeam",
  scheme: "hourbeam",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/images/icon.png",
  primaryColor: theme.colors.primary,
  locales: { en: "./locales/permissions/en.json", es: "./locales/permissions/es.json" },
  ios: {
    bundleIdentifier: applicationId,
    googleServicesFile: isFirebaseConfigured ? FIREBASE_FILES.ios : undefined,
    infoPlist: englishPermissionTexts.ios,
    privacyManifests,
  },
  android: {
    package: applicationId,
    googleServicesFile: isFirebaseConfigured ? FIREBASE_FILES.android : undefined,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: theme.colors.primary,
    },
    // The cache's key never leaves the Keystore, so a restored copy of the cache would be unreadable.
    allowBackup: false,
    // react-native-vision-camera has no config plugin and declares no permission.
    permissions: ["android.permission.CAMERA"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    "./plugins/withBuildChecks.ts",
    "./plugins/withAsyncStorageSize.ts",
    "expo-background-task",
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash-icon.png", imageWidth: 200, backgroundColor: theme.colors.surface },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
    ...(isFirebaseConfigured ? firebasePlugins : []),
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey), isCrashlyticsEnabled: isFirebaseConfigured },
};

export default config;
