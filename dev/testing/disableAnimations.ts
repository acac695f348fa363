import { Platform } from "react-native";

// Must run before `Animated` is first loaded. The toast's spring has no native driver on Android, so each of its frames
// would render outside act().
Object.defineProperty(Platform, "isDisableAnimations", { value: true });
