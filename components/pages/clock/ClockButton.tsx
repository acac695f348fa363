import { useTranslation } from "react-i18next";

import { Button } from "@/components/common";
import { useOwnFaceTemplate } from "@/components/pages/face";

import { PunchConfirmation } from "./PunchConfirmation";
import type { PunchFlow } from "./usePunchFlow";

const APPEARANCES = {
  clockIn: { icon: "play", variant: "success" },
  clockOut: { icon: "stop", variant: "danger" },
} as const;

type ClockButtonProps = {
  direction: keyof typeof APPEARANCES;
  flow: PunchFlow;
  onPress: () => void;
};

export function ClockButton({ direction, flow: { step, isBusy, resetFlow }, onPress }: ClockButtonProps) {
  const { t } = useTranslation();
  const isTemplateLoading = useOwnFaceTemplate().status === "loading";

  if (step.name === "confirmed") {
    return (
      <PunchConfirmation
        title={t(`clock.confirmations.${step.item.type}`)}
        savedAt={step.savedAt}
        isHelpRequest={step.item.type === "help_request"}
        onFinish={resetFlow}
      />
    );
  }
  return (
    <Button
      size="large"
      label={t(step.name === "locating" ? "clock.locating" : `clock.${direction}`)}
      {...APPEARANCES[direction]}
      isLoading={isBusy || isTemplateLoading}
      onPress={onPress}
    />
  );
}
