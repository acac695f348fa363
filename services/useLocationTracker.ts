import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useDependencies } from "@/services/dependencies";
import { LocationTracker } from "@/services/locationTracker";
import { useIsAppActive } from "@/services/useIsAppActive";

/** Returns a tracker that runs only while the screen is in view. A new fix does not re-render the caller. */
export function useLocationTracker(): LocationTracker {
  const { location, crashReporter } = useDependencies();
  const [tracker] = useState(() => new LocationTracker(location, crashReporter));
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => (isFocused && isAppActive ? tracker.startTracking() : undefined), [tracker, isFocused, isAppActive]);

  return tracker;
}
