const UNCOMPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "@formatjs",
  "@litertjs",
  "@reduxjs",
  "immer",
  "react-redux",
];

/** Tests of pure logic, which imports no platform code and so runs under one preset. */
const PURE_LOGIC_PATTERNS = ["<rootDir>/(plugins|services/face|utils)/"];

function createProject(platform, ignoredPatterns = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/__tests__/**/*.test.ts?(x)"],
    testPathIgnorePatterns: ["/node_modules/", ...ignoredPatterns],
    modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/dist/"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["<rootDir>/dev/testing/disableAnimations.ts", "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^axios$": require.resolve("axios"),
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android", PURE_LOGIC_PATTERNS)],
  // With a cold cache, the first test of a file also waits for Babel to transform React Native's lazy imports.
  testTimeout: 120_000,
  // A worker's heap exceeds 1 GB, and Node needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
};
