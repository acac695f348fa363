import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type Action, Button, ButtonRow, IconCircle, ModalSheet } from "@/components/common";
import { useDependencies } from "@/services/dependencies";

import { SiteDistanceDiagram } from "./location/SiteDistanceDiagram";
import { describeRefusal, type Refusal, REFUSAL_TYPES } from "./refusals";

type RefusalSheetProps = {
  refusal: Refusal;
  /** Gets the time recorded when a retry cannot succeed, such as "Ask my foreman". */
  fallbackAction: Action;
  onRetry: () => void;
  onClose: () => void;
};

/** Open while it is mounted. */
export function RefusalSheet({ refusal, fallbackAction, onRetry, onClose }: RefusalSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useDependencies();
  const { icon, remedy } = REFUSAL_TYPES[refusal.reason];

  function openEnrollment() {
    onClose();
    navigation.navigate("FaceEnrollment");
  }

  const illustration =
    refusal.reason === "outside_fence" ? (
      <SiteDistanceDiagram distanceM={refusal.distanceM} />
    ) : (
      <IconCircle icon={icon} tone={remedy === "enrollment" ? "primary" : "warning"} />
    );

  return (
    <ModalSheet isVisible illustration={illustration} {...describeRefusal(refusal)} onClose={onClose}>
      {remedy === "fallback" && <Button {...fallbackAction} />}
      {remedy === "enrollment" ? (
        <Button label={t("clock.setUpFaceCheck")} icon="camera" onPress={openEnrollment} />
      ) : (
        <ButtonRow>
          {remedy === "settings" && (
            <Button label={t("common.permission.settings")} icon="gear" onPress={() => void system.openSettings()} />
          )}
          <Button
            label={t("common.retry")}
            icon="rotate-right"
            variant={remedy ? "secondary" : "primary"}
            onPress={onRetry}
          />
        </ButtonRow>
      )}
      {remedy !== "fallback" && <Button variant="secondary" {...fallbackAction} />}
    </ModalSheet>
  );
}
