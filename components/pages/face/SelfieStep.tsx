import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { ENROLLMENT_POSES } from "@/services/face/captureChecks";
import { getErrorMessage, useLanguage } from "@/services/i18n";

import { FaceCaptureView } from "./FaceCaptureView";
import { FaceProgress } from "./FaceProgress";
import { TechnicalErrorState } from "./TechnicalErrorState";
import { type Enrollee, useEnrollment } from "./useEnrollment";

type SelfieStepProps = {
  enrollee: Enrollee;
  onDone: () => void;
};

export function SelfieStep({ enrollee, onDone }: SelfieStepProps) {
  const { t } = useTranslation();
  const { state, enrollCaptures, reportError, retryEnrollment } = useEnrollment(enrollee.id, useLanguage());

  function renderContent(): ReactNode {
    switch (state.status) {
      case "capturing":
        return <FaceCaptureView poses={ENROLLMENT_POSES} onComplete={enrollCaptures} onError={reportError} />;
      case "saving":
        return <FaceProgress label={t("face.enrollment.saving")} />;
      case "saved":
        return (
          <EmptyState
            icon="check"
            tone="success"
            title={t("face.enrollment.savedTitle")}
            message={
              enrollee.isCurrentUser
                ? t("face.enrollment.savedOwn")
                : t("face.enrollment.savedOther", { name: enrollee.name })
            }
          />
        );
      case "inconsistent":
      case "different_face":
        return (
          <EmptyState
            icon="user-xmark"
            tone="danger"
            title={t(`face.enrollment.${state.status}.title`)}
            message={t(`face.enrollment.${state.status}.message`)}
          />
        );
      case "save_failed":
        return (
          <EmptyState
            icon="cloud-arrow-up"
            tone="warning"
            title={t("face.enrollment.saveFailedTitle")}
            message={getErrorMessage(state.error)}
          />
        );
      case "technical_error":
        return <TechnicalErrorState />;
    }
  }

  function renderFooter(): ReactNode {
    switch (state.status) {
      case "capturing":
      case "saving":
        return undefined;
      case "saved":
        return <Button label={t("common.done")} onPress={onDone} />;
      case "inconsistent":
      case "different_face":
        return <Button label={t("face.enrollment.retake")} icon="camera" onPress={retryEnrollment} />;
      case "save_failed":
      case "technical_error":
        return <Button label={t("common.retry")} icon="rotate-right" onPress={retryEnrollment} />;
    }
  }

  return (
    <ScreenContainer
      title={t("face.enrollment.title")}
      subtitle={enrollee.isCurrentUser ? undefined : enrollee.name}
      background="surface"
      backIcon="xmark"
      footer={renderFooter()}
      isFooterTransparent
    >
      {renderContent()}
    </ScreenContainer>
  );
}
