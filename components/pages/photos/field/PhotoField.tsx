import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, FieldFrame, type FieldProps, ModalSheet } from "@/components/common";
import type { ImageSource } from "@/services/imagePicker";
import { useAppDispatch } from "@/services/redux/hooks";

import { MissingPhotoTile } from "./MissingPhotoTile";
import { PhotoPickerModal } from "./PhotoPickerModal";
import { PhotoStrip } from "./PhotoStrip";
import { CameraDeniedSheet } from "../capture/CameraDeniedSheet";
import { submitPhotoDrafts } from "../capture/photoDrafts";
import { usePhotoCapture } from "../capture/usePhotoCapture";
import { cacheListedPhoto, type PhotoCategory } from "../services/api";

type PhotoFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  /** Empty until the form has a project. */
  projectId: string;
  /** The category of a new photo. */
  category?: PhotoCategory;
  maxCount?: number;
};

/** Its value is an array of photo ids. A new photo is queued at once, so it syncs before the record that links it. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled = false,
  projectId,
  category = "other",
  maxCount = 10,
}: PhotoFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const photoIds: string[] = value;
  const [dialog, setDialog] = useState<"sources" | "picker" | null>(null);
  const closeDialog = () => setDialog(null);
  const canAdd = !disabled && projectId !== "" && photoIds.length < maxCount;
  const capture = usePhotoCapture(addNewPhotos, maxCount - photoIds.length);

  async function addNewPhotos(newPhotoIds: string[]) {
    await dispatch(submitPhotoDrafts(newPhotoIds, { projectId, category, note: "" }));
    onChange([...photoIds, ...newPhotoIds]);
  }

  const error = fieldState.error?.message;
  const isMissing = error !== undefined && photoIds.length === 0 && canAdd && !capture.isCapturing;

  function startCapture(source: ImageSource) {
    closeDialog();
    void capture.startCapture(source);
  }

  function togglePhoto(photoId: string) {
    if (photoIds.includes(photoId)) {
      onChange(photoIds.filter((id) => id !== photoId));
    } else if (canAdd) {
      dispatch(cacheListedPhoto(photoId));
      onChange([...photoIds, photoId]);
    }
  }

  return (
    <FieldFrame
      ref={ref}
      label={label}
      hint={projectId === "" ? t("photos.field.projectRequired") : hint}
      error={isMissing ? undefined : error}
    >
      {isMissing ? (
        <MissingPhotoTile message={error} onPress={() => setDialog("sources")} />
      ) : (
        <PhotoStrip
          photoIds={photoIds}
          isAdding={capture.isCapturing}
          onAdd={canAdd ? () => setDialog("sources") : undefined}
          onRemove={disabled || capture.isCapturing ? undefined : togglePhoto}
        />
      )}
      <ModalSheet isVisible={dialog === "sources"} title={t("photos.field.add")} onClose={closeDialog}>
        <Button icon="camera" label={t("photos.takePhoto")} onPress={() => startCapture("camera")} />
        <Button variant="secondary" icon="link" label={t("photos.field.link")} onPress={() => setDialog("picker")} />
        <Button
          variant="secondary"
          icon="images"
          label={t("photos.importPhoto")}
          onPress={() => startCapture("library")}
        />
      </ModalSheet>
      {dialog === "picker" && (
        <PhotoPickerModal
          projectId={projectId}
          photoIds={photoIds}
          maxCount={maxCount}
          onToggle={togglePhoto}
          onClose={closeDialog}
        />
      )}
      <CameraDeniedSheet capture={capture} />
    </FieldFrame>
  );
}
