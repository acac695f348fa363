import { millisecondsInMinute } from "date-fns/constants";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useRef, useState } from "react";

import { useOwnFaceTemplate } from "@/components/pages/face";
import type { PunchItem } from "@/components/pages/hours";
import { useDependencies } from "@/services/dependencies";
import type { LocationTracker } from "@/services/locationTracker";
import { useAppDispatch } from "@/services/redux/hooks";
import { enqueueSyncItem, type SyncItemInput } from "@/services/sync";

import { locatePunch } from "./locatePunch";
import { createPunchItem, type LocatedPunch, type PunchRequest } from "./punchRequests";
import type { HelpCause, Refusal } from "./refusals";
import { useFirstAttempt } from "./useFirstAttempt";

/** A face check that stays open for longer needs a new fix, or it could be finished away from the site. */
const MAX_SITE_CHECK_AGE_MS = 2 * millisecondsInMinute;

export type ConfirmedItemType = PunchItem["type"] | "help_request";

type FaceCheckStep = { name: "faceCheck"; request: LocatedPunch; templateVector: number[]; locatedAtMs: number };
type PunchStep =
  | { name: "idle" | "locating" | "saving" }
  | { name: "refused"; request: PunchRequest; refusal: Refusal }
  | FaceCheckStep
  | { name: "saveFailed"; retryAction: () => Promise<void> }
  | { name: "confirmed"; itemType: ConfirmedItemType; savedAt: string };

export type PunchFlow = ReturnType<typeof usePunchFlow>;

/** Takes a punch from the tap through the geofence and the face check into the sync queue. */
export function usePunchFlow(tracker: LocationTracker, clockStateKey: string) {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDependencies();
  const faceTemplate = useOwnFaceTemplate();
  const [firstAttempt, saveFirstAttempt] = useFirstAttempt(clockStateKey);
  const [step, setStep] = useState<PunchStep>({ name: "idle" });
  // A ref, because the second press of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  const recordError = (error: unknown) => crashReporter.recordError(error);

  async function runAction(pendingStep: PunchStep, action: () => Promise<PunchStep>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStep(pendingStep);
    const nextStep = await action().catch((error: unknown): PunchStep => {
      recordError(error);
      return { name: "saveFailed", retryAction: () => runAction(pendingStep, action) };
    });
    isRunningRef.current = false;
    setStep(nextStep);
    if (nextStep.name !== "faceCheck") {
      void notificationAsync(
        nextStep.name === "confirmed" ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
      );
    }
  }

  async function saveItem(input: Extract<SyncItemInput, { type: ConfirmedItemType }>): Promise<PunchStep> {
    const { deviceCreatedAt } = await dispatch(enqueueSyncItem(input));
    return { name: "confirmed", itemType: input.type, savedAt: deviceCreatedAt };
  }

  async function checkPunch(punchRequest: PunchRequest): Promise<PunchStep> {
    if (firstAttempt === undefined) {
      // Not awaited, since the punch does not depend on it.
      saveFirstAttempt({ attemptedAt: new Date().toISOString(), isHelpRequested: false }).catch(recordError);
    }
    if (faceTemplate.status !== "enrolled") {
      faceTemplate.refetch();
      const reason = faceTemplate.status === "not_enrolled" ? "not_enrolled" : "template_unavailable";
      return { name: "refused", request: punchRequest, refusal: { reason } };
    }
    const { request, refusal } = await dispatch(locatePunch(tracker, punchRequest));
    return refusal
      ? { name: "refused", request, refusal }
      : { name: "faceCheck", request, templateVector: faceTemplate.templateVector, locatedAtMs: Date.now() };
  }

  async function savePunch(faceCheck: FaceCheckStep, faceScore: number): Promise<PunchStep> {
    if (Date.now() - faceCheck.locatedAtMs <= MAX_SITE_CHECK_AGE_MS) {
      return saveItem(createPunchItem(faceCheck.request, faceScore));
    }
    const { request, refusal } = await dispatch(locatePunch(tracker, faceCheck.request));
    return refusal ? { name: "refused", request, refusal } : saveItem(createPunchItem(request, faceScore));
  }

  async function saveHelpRequest(request: PunchRequest, cause: HelpCause): Promise<PunchStep> {
    const firstAttemptAt = firstAttempt?.attemptedAt ?? new Date().toISOString();
    const punchType = request.type === "clock_out" ? "clock_out" : "clock_in";
    const confirmation = await saveItem({
      type: "help_request",
      projectId: request.project.id,
      punchType,
      cause,
      firstAttemptAt,
    });
    await saveFirstAttempt({ attemptedAt: firstAttemptAt, isHelpRequested: true });
    return confirmation;
  }

  return {
    step,
    isBusy: step.name === "locating" || step.name === "saving",
    firstAttempt,
    startPunch: (request: PunchRequest) => runAction({ name: "locating" }, () => checkPunch(request)),
    completePunch: (faceCheck: FaceCheckStep, faceScore: number) =>
      runAction({ name: "saving" }, () => savePunch(faceCheck, faceScore)),
    /** For a break or a cost code change, which need neither a fix nor a face check. */
    saveUncheckedPunch: (input: Parameters<typeof saveItem>[0]) => runAction({ name: "saving" }, () => saveItem(input)),
    askForeman: (request: PunchRequest, cause: HelpCause) =>
      runAction({ name: "saving" }, () => saveHelpRequest(request, cause)),
    resetFlow: () => setStep({ name: "idle" }),
  };
}
