import { hash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import type { ConfigPlugin } from "expo/config-plugins";

const MODEL_PATH = path.resolve(__dirname, "../assets/models/MobileFaceNet.tflite");
const MODEL_SHA256 = "d8ba40c0127fb8ca9917e8fddc79bbbda063657bc92a496d34da0bc8a760443b";

export function checkFaceModel(modelPath: string): void {
  if (!existsSync(modelPath)) {
    throw new Error(`The face model ${modelPath} is missing. README.md has the download command.`);
  }
  const checksum = hash("sha256", readFileSync(modelPath));
  if (checksum !== MODEL_SHA256) {
    throw new Error(`The face model ${modelPath} has SHA-256 ${checksum}, expected ${MODEL_SHA256}.`);
  }
}

export function checkApiUrl(apiUrl: string | undefined, { isRelease }: { isRelease: boolean }): void {
  const allowedProtocols = isRelease ? ["https:"] : ["https:", "http:"];
  if (apiUrl === undefined || !URL.canParse(apiUrl) || !allowedProtocols.includes(new URL(apiUrl).protocol)) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl}, expected a URL with the protocol ${allowedProtocols.join(" or ")}`);
  }
}

const withBuildChecks: ConfigPlugin = (config) => {
  checkFaceModel(MODEL_PATH);
  // Expo CLI sets NODE_ENV from the build variant before it reads the configuration.
  checkApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: process.env.NODE_ENV === "production" });
  return config;
};

export default withBuildChecks;
