import { useTranslation } from "react-i18next";

import { Button, IconCircle, ModalSheet } from "@/components/common";
import { useDependencies } from "@/services/dependencies";

import type { PhotoCapture } from "./usePhotoCapture";

type CameraDeniedSheetProps = { capture: PhotoCapture };

export function CameraDeniedSheet({ capture }: CameraDeniedSheetProps) {
  const { t } = useTranslation();
  const { system } = useDependencies();

  function openSettings() {
    capture.dismissDenial();
    void system.openSettings();
  }

  return (
    <ModalSheet
      isVisible={capture.isCameraDenied}
      illustration={<IconCircle icon="camera" tone="warning" />}
      title={t("photos.cameraDenied.title")}
      message={t("photos.cameraDenied.message")}
      onClose={capture.dismissDenial}
    >
      <Button icon="gear" label={t("common.permission.settings")} onPress={openSettings} />
      <Button
        variant="secondary"
        icon="images"
        label={t("photos.importPhoto")}
        onPress={() => capture.startCapture("library")}
      />
    </ModalSheet>
  );
}
