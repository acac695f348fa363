import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/common";
import { showErrorToast } from "@/components/layout";
import { isUnexpectedError } from "@/services/api/errors";
import { useDependencies } from "@/services/dependencies";
import { getErrorCodeMessage } from "@/services/i18n";
import type { ImageSource } from "@/services/imagePicker";
import { useAppDispatch } from "@/services/redux/hooks";

import { importPhotos, takePhoto } from "./capturePhoto";

const MAX_IMPORT_COUNT = 20;

export interface PhotoCapture {
  /** Never throws: it shows a failure as a toast. */
  startCapture: (source: ImageSource) => Promise<void>;
  isCapturing: boolean;
  isCameraDenied: boolean;
  dismissDenial: () => void;
}

/** `onCapture` receives the ids of the new drafts, if there are any. The caller renders a `CameraDeniedSheet`. */
export function usePhotoCapture(onCapture: (photoIds: string[]) => unknown, maxCount = MAX_IMPORT_COUNT): PhotoCapture {
  const { t } = useTranslation();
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
      const { photoIds, undecodableCount } = await dispatch(source === "camera" ? takePhoto() : importPhotos(maxCount));
      if (undecodableCount > 0) {
        const isOnlyImage = photoIds.length + undecodableCount === 1;
        showToast(
          isOnlyImage ? getErrorCodeMessage("invalid_image") : t("photos.skippedCount", { count: undecodableCount }),
          "error",
        );
      }
      if (photoIds.length > 0) {
        await onCapture(photoIds);
      }
    } catch (error) {
      if (isUnexpectedError(error)) {
        crashReporter.recordError(error);
      }
      showErrorToast(error);
    } finally {
      setIsCapturing(false);
    }
  }

  return { startCapture, isCapturing, isCameraDenied, dismissDenial: () => setIsCameraDenied(false) };
}
