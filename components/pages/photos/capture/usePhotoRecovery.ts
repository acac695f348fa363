import { useEffect } from "react";

import { useDependencies } from "@/services/dependencies";
import { useAppDispatch } from "@/services/redux/hooks";

import { recoverPhotoDrafts } from "./capturePhoto";

/** Runs at startup, because Android holds the result of an interrupted capture only until the process ends. */
export function usePhotoRecovery(): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDependencies();

  useEffect(() => {
    dispatch(recoverPhotoDrafts()).catch(crashReporter.recordError);
  }, [crashReporter, dispatch]);
}
