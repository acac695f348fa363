import { useTranslation } from "react-i18next";

import { Button, IconCircle, ModalSheet } from "@/components/common";
import { FaceCheckModal } from "@/components/pages/face";
import { useAppDispatch } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import { enqueueSyncItem } from "@/services/sync";

import { REFUSAL_TYPES } from "./refusals";
import { RefusalSheet } from "./RefusalSheet";
import type { PunchFlow } from "./usePunchFlow";

type PunchDialogsProps = {
  flow: PunchFlow;
};

/** Renders the modal or sheet, if any, of the flow's current step. */
export function PunchDialogs({ flow: { step, startPunch, completePunch, askForeman, resetFlow } }: PunchDialogsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();

  switch (step.name) {
    case "faceCheck":
      return (
        <FaceCheckModal
          userId={user.id}
          templateVector={step.templateVector}
          onMatch={(faceScore) => completePunch(step, faceScore)}
          onAttemptsExhausted={(faceScore) =>
            dispatch(enqueueSyncItem({ type: "face_mismatch", projectId: step.request.project.id, faceScore }))
          }
          onAskForeman={() => askForeman(step.request, "face_mismatch")}
          onClose={resetFlow}
        />
      );
    case "refused":
      return (
        <RefusalSheet
          refusal={step.refusal}
          fallbackAction={{
            label: t("face.check.askForeman"),
            onPress: () => askForeman(step.request, REFUSAL_TYPES[step.refusal.reason].helpCause),
          }}
          onRetry={() => startPunch(step.request)}
          onClose={resetFlow}
        />
      );
    case "saveFailed":
      return (
        <ModalSheet
          isVisible
          illustration={<IconCircle icon="triangle-exclamation" tone="danger" />}
          title={t("clock.saveFailed.title")}
          message={t("clock.saveFailed.message")}
          onClose={resetFlow}
        >
          <Button label={t("common.retry")} icon="rotate-right" onPress={step.retryAction} />
        </ModalSheet>
      );
    default:
      return null;
  }
}
