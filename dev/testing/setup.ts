import "@shopify/flash-list/jestSetup";
import "@shopify/react-native-skia/jestSetup";
import "@/dev/testing/immediateCleanup";

import { configure } from "@testing-library/react-native";
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from "react-native-reanimated";

import { resetAppState } from "@/dev/testing/appState";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// The web implementations run on Node's WebCrypto, so the tests use real AES-GCM and real UUIDs.
jest.mock("../../node_modules/expo-crypto/build/ExpoCrypto", () =>
  jest.requireActual("../../node_modules/expo-crypto/build/ExpoCrypto.web"),
);
jest.mock("../../node_modules/expo-crypto/build/aes/ExpoCryptoAES", () =>
  jest.requireActual("../../node_modules/expo-crypto/build/aes/ExpoCryptoAES.web"),
);
// Testing Library would include an aria-hidden icon's glyph in its parent's accessible name.
jest.mock("@expo/vector-icons/FontAwesome6", () => () => null);
// The test renderer has no native handles, and the bottom sheet warns without one.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

setUpTests();
// The bottom sheet passes dependency arrays, for which Reanimated warns on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 10_000 });

beforeEach(resetAppState);
