import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces the navigator's response to Android's back button and back gesture. */
export function useHardwareBack(onBack: () => void): void {
  // The newest listener runs first, so subscribing again on a render would put a sheet ahead of the one above it.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== "android") {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
