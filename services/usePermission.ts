import { useEffect, useRef, useState } from "react";

import { useDependencies } from "@/services/dependencies";
import type { Permission } from "@/services/device";
import { useIsAppActive } from "@/services/useIsAppActive";

/**
 * Returns whether `permission` is granted, or null until that is known. Requests it once per mount, and reads it again
 * whenever the app returns to the foreground, which on Android also happens when the prompt closes.
 */
export function usePermission(permission: Permission): boolean | null {
  const { crashReporter } = useDependencies();
  const isAppActive = useIsAppActive();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const canPromptRef = useRef(true);

  useEffect(() => {
    async function refreshAccess(): Promise<void> {
      const canPrompt = canPromptRef.current;
      canPromptRef.current = false;
      let status = await permission.getStatus();
      // Android still reports `blocked` after a dismissed prompt and after "Ask every time" is chosen in Settings.
      if (canPrompt && status !== "granted") {
        status = await permission.requestAccess();
      }
      setIsGranted(status === "granted");
    }

    if (isAppActive) refreshAccess().catch(crashReporter.recordError);
  }, [crashReporter, isAppActive, permission]);

  return isGranted;
}
