import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";

import { Button, EmptyState } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { MAX_ATTEMPT_COUNT } from "@/services/face/attempts";

import { FaceCaptureView } from "./FaceCaptureView";
import { FaceProgress } from "./FaceProgress";
import { TechnicalErrorState } from "./TechnicalErrorState";
import { useFaceBlock } from "./useAttemptRecord";
import { type FaceCheckOptions, useFaceCheck } from "./useFaceCheck";

/** After this long, a worker whose face the camera cannot capture is offered the foreman. */
const CAPTURE_TIMEOUT_MS = 15_000;

type FaceCheckModalProps = FaceCheckOptions & {
  /** Shown when the worker is not the phone's owner. */
  workerName?: string;
  isClockOut: boolean;
  onClose: () => void;
  /** Names the action that gets the time recorded without a face check. */
  fallbackLabel: string;
  /** `cause` is `other` unless a face was compared: the camera or the model failed, or nothing was captured. */
  onFallback: (cause: "face_mismatch" | "other") => void;
};

/** Open while it is mounted. After `onMatch` it shows progress until the caller has saved the punch and unmounts it. */
export function FaceCheckModal({
  workerName,
  isClockOut,
  onClose,
  fallbackLabel,
  onFallback,
  ...options
}: FaceCheckModalProps) {
  const { t } = useTranslation();
  const { status, remainingAttemptCount, checkCapture, reportError, restartCapture } = useFaceCheck(options);
  const blockMinutes = useFaceBlock(options.userId);
  const [isCaptureStalled, setIsCaptureStalled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsCaptureStalled(true), CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function renderContent(): ReactNode {
    if (blockMinutes > 0) {
      const message = t("face.check.blockedMessage", { count: blockMinutes, attemptCount: MAX_ATTEMPT_COUNT });
      return <EmptyState icon="lock" tone="danger" title={t("face.check.blockedTitle")} message={message} />;
    }
    switch (status) {
      case "capturing":
        return (
          <FaceCaptureView
            isClockOut={isClockOut}
            poses={["any"]}
            onComplete={([capture]) => capture && checkCapture(capture)}
            onError={reportError}
            onPermissionDenied={() => setIsCaptureStalled(true)}
          />
        );
      case "scoring":
      case "matched":
        return <FaceProgress label={t(`face.check.${status}`)} />;
      case "mismatch": {
        const message = t("face.check.mismatchMessage", { count: remainingAttemptCount });
        return <EmptyState icon="user-xmark" tone="danger" title={t("face.check.mismatchTitle")} message={message} />;
      }
      case "technical_error":
        return <TechnicalErrorState />;
    }
  }

  const canRetry = blockMinutes === 0 && (status === "mismatch" || status === "technical_error");
  const needsHelp = blockMinutes > 0 || canRetry || (status === "capturing" && isCaptureStalled);
  const footer = (
    <>
      {canRetry && <Button label={t("common.retry")} icon="rotate-right" onPress={restartCapture} />}
      <Button
        label={fallbackLabel}
        variant={blockMinutes > 0 ? "primary" : "secondary"}
        onPress={() => onFallback(blockMinutes > 0 || status === "mismatch" ? "face_mismatch" : "other")}
      />
    </>
  );

  return (
    <Modal
      aria-label={t("face.check.title")}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ScreenContainer
        title={t("face.check.title")}
        subtitle={workerName}
        background="surface"
        backIcon="xmark"
        onBack={onClose}
        footer={needsHelp ? footer : undefined}
        isFooterTransparent
      >
        {renderContent()}
      </ScreenContainer>
    </Modal>
  );
}
