const UNCOMPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "@litertjs",
  "@reduxjs",
  "immer",
  "react-redux",
  "color",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/dist/"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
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
  projects: [
    createProject("ios", ["**/__tests__/**/*.test.ts?(x)"]),
    // Tests of the app's own platform branches set `Platform.OS`. This one runs the app on the libraries' Android code.
    createProject("android", ["**/clock/__tests__/clockIn.test.tsx"]),
  ],
  // With a cold cache, the first test of a file also waits for Babel to transform React Native's lazy imports.
  testTimeout: 120_000,
};
