import { useTranslation } from "react-i18next";

import { Button, IconCircle, ModalSheet } from "@/components/common";
import { FaceCheckModal } from "@/components/pages/face";
import { useAppDispatch } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import { enqueueSyncItem } from "@/services/sync";

import { getCrewWorker, type PunchRequest } from "./punchRequests";
import { type HelpCause, REFUSAL_TYPES } from "./refusals";
import { RefusalSheet } from "./RefusalSheet";
import type { PunchSteps } from "./usePunchSteps";

type PunchDialogsProps = {
  flow: PunchSteps;
  fallbackLabel: string;
  /** Gets the time of a refused punch recorded by a foreman. */
  onFallback: (request: PunchRequest, cause: HelpCause) => void;
};

/** Renders the modal or sheet, if any, of the flow's current step. */
export function PunchDialogs({
  flow: { step, startPunch, completePunch, resetFlow },
  fallbackLabel,
  onFallback,
}: PunchDialogsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();

  switch (step.name) {
    case "faceCheck": {
      const worker = getCrewWorker(step.request);
      return (
        <FaceCheckModal
          userId={worker?.userId ?? user.id}
          workerName={worker?.name}
          isClockOut={step.request.type === "clock_out" || step.request.type === "crew_clock_out"}
          templateVector={step.templateVector}
          onMatch={(faceScore) => completePunch(step, faceScore)}
          onAttemptsExhausted={(faceScore) =>
            dispatch(
              enqueueSyncItem({
                type: "face_mismatch",
                projectId: step.request.project.id,
                userId: worker?.userId,
                faceScore,
              }),
            )
          }
          fallbackLabel={fallbackLabel}
          onFallback={(cause) => onFallback(step.request, cause)}
          onClose={resetFlow}
        />
      );
    }
    case "refused":
      return (
        <RefusalSheet
          refusal={step.refusal}
          fallbackAction={{
            label: fallbackLabel,
            onPress: () => onFallback(step.request, REFUSAL_TYPES[step.refusal.reason].helpCause),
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
