import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces the navigator's response to Android's back button and back gesture. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== "android") {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
