import { useEffect } from "react";

import { useDependencies } from "@/services/dependencies";

/** Loads the model ahead of a capture. After a failure, the capture loads it again and shows the error. */
export function usePreloadFaceModel(): void {
  const { crashReporter, faceModel } = useDependencies();

  useEffect(() => {
    faceModel.loadWeights().catch(crashReporter.recordError);
  }, [crashReporter, faceModel]);
}
