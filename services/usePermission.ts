import { useCallback, useEffect, useState } from "react";

import { useDependencies } from "@/services/dependencies";
import type { Permission } from "@/services/device";
import { useIsAppActive } from "@/services/useIsAppActive";

interface PermissionState<Status> {
  /** Null until the first reading. */
  status: Status | null;
  requestAccess: () => void;
}

/** Track `permission`, reading it again whenever the app returns from the system settings. */
export function usePermission<Status>(permission: Permission<Status>): PermissionState<Status> {
  const { crashReporter } = useDependencies();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<Status | null>(null);

  const updateStatus = useCallback(
    (reading: Promise<Status>) => void reading.then(setStatus, (error: unknown) => crashReporter.recordError(error)),
    [crashReporter],
  );
  const requestAccess = useCallback(() => updateStatus(permission.requestAccess()), [permission, updateStatus]);

  useEffect(() => {
    if (isAppActive) updateStatus(permission.getStatus());
  }, [isAppActive, permission, updateStatus]);

  return { status, requestAccess };
}
