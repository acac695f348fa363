import { useState } from "react";

import { showToast } from "@/components/common";
import { toApiError } from "@/services/api/errors";
import { useDependencies } from "@/services/dependencies";
import { getErrorMessage } from "@/services/i18n";
import type { ImageSource } from "@/services/imagePicker";
import { useAppDispatch } from "@/services/redux/hooks";

import { importPhoto, takePhoto } from "./capturePhoto";

export interface PhotoCapture {
  /** Never throws: it shows a failure as a toast. */
  startCapture: (source: ImageSource) => Promise<void>;
  isCapturing: boolean;
  isCameraDenied: boolean;
  dismissDenial: () => void;
}

/** `onCapture` receives the id of the new draft. The caller renders a `CameraDeniedSheet`. */
export function usePhotoCapture(onCapture: (photoId: string) => unknown): PhotoCapture {
  const dispatch = useAppDispatch();
  const { cameraPermission, crashReporter } = useDependencies();
  const [isCapturing, setIsCapturing] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function startCapture(source: ImageSource) {
    setIsCameraDenied(false);
    setIsCapturing(true);
    try {
      if (source === "camera" && (await cameraPermission.requestAccess()) !== "granted") {
        setIsCameraDenied(true);
        return;
      }
      const photoId = await dispatch(source === "camera" ? takePhoto() : importPhoto());
      if (photoId !== null) {
        await onCapture(photoId);
      }
    } catch (error) {
      if (toApiError(error).code === "unexpected_error") {
        crashReporter.recordError(error);
      }
      showToast(getErrorMessage(error), "error");
    } finally {
      setIsCapturing(false);
    }
  }

  return { startCapture, isCapturing, isCameraDenied, dismissDenial: () => setIsCameraDenied(false) };
}
