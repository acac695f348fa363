import { useState } from "react";

import { type ApiError, toApiError } from "@/services/api/errors";
import { useDependencies } from "@/services/dependencies";
import type { FaceCapture } from "@/services/face/camera";
import { ENROLLMENT_POSES } from "@/services/face/captureChecks";
import { FACE_MODEL_VERSION } from "@/services/face/embedding";
import { createEnrollmentTemplate } from "@/services/face/matching";
import type { Language } from "@/services/i18n";

import { CONSENT_VERSION } from "./ConsentTerms";
import { useSaveFaceProfileMutation } from "./services/api";

/** The person in front of the camera, who gives the consent. */
export interface Enrollee {
  id: string;
  name: string;
  isCurrentUser: boolean;
}

type EnrollmentState =
  | { status: "capturing" | "saving" | "saved" | "inconsistent" | "different_face" | "technical_error" }
  | { status: "save_failed"; error: ApiError; templateVector: number[] };

interface Enrollment {
  state: EnrollmentState;
  enrollCaptures: (captures: FaceCapture[]) => void;
  reportError: (error: unknown) => void;
  /** Send the same template again after a failed request; otherwise take new selfies. */
  retryEnrollment: () => void;
}

export function useEnrollment(userId: string, consentLanguage: Language): Enrollment {
  const { crashReporter, faceModel } = useDependencies();
  const [saveFaceProfile] = useSaveFaceProfileMutation();
  const [state, setState] = useState<EnrollmentState>({ status: "capturing" });

  async function saveTemplate(templateVector: number[]): Promise<EnrollmentState> {
    const result = await saveFaceProfile({
      userId,
      templateVector,
      sampleCount: ENROLLMENT_POSES.length,
      modelVersion: FACE_MODEL_VERSION,
      consentVersion: CONSENT_VERSION,
      consentLanguage,
    });
    if (result.error === undefined) return { status: "saved" };

    const error = toApiError(result.error);
    return error.code === "face_does_not_match"
      ? { status: "different_face" }
      : { status: "save_failed", error, templateVector };
  }

  async function createAndSaveTemplate(captures: FaceCapture[]): Promise<EnrollmentState> {
    const templateVector = await createEnrollmentTemplate(faceModel, captures);
    return templateVector === null ? { status: "inconsistent" } : saveTemplate(templateVector);
  }

  function reportError(error: unknown): void {
    crashReporter.recordError(error);
    setState({ status: "technical_error" });
  }

  function trackSave(outcome: Promise<EnrollmentState>): void {
    setState({ status: "saving" });
    outcome.then(setState, reportError);
  }

  return {
    state,
    enrollCaptures: (captures) => trackSave(createAndSaveTemplate(captures)),
    reportError,
    retryEnrollment: () =>
      state.status === "save_failed"
        ? trackSave(saveTemplate(state.templateVector))
        : setState({ status: "capturing" }),
  };
}
