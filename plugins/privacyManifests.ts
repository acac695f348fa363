import type { ExpoConfig } from "expo/config";

const COLLECTED_DATA_TYPES = [
  "Name",
  "EmailAddress",
  "PhoneNumber",
  "PreciseLocation",
  "SensitiveInfo", // The face template.
  "PhotosorVideos", // Apple's spelling.
  "OtherUserContent",
  "UserID",
  "DeviceID",
  "CrashData",
];

const REASON_CODES_BY_API_CATEGORY = {
  UserDefaults: "CA92.1",
  SystemBootTime: "35F9.1",
  DiskSpace: "E174.1",
  FileTimestamp: "C617.1",
};

export const privacyManifests: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(([category, reasonCode]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reasonCode],
  })),
};
