import { millisecondsInMinute } from "date-fns/constants";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useRef, useState } from "react";

import type { FaceTemplateState } from "@/components/pages/face";
import type { PunchItem } from "@/components/pages/hours";
import { useDependencies } from "@/services/dependencies";
import type { LocationTracker } from "@/services/locationTracker";
import { useAppDispatch } from "@/services/redux/hooks";
import { enqueueSyncItem, type SyncItemInput } from "@/services/sync";

import { locatePunch } from "./locatePunch";
import { createPunchItem, getCrewWorker, type LocatedPunch, type PunchRequest } from "./punchRequests";
import type { Refusal } from "./refusals";

/** A face check that stays open for longer needs a new fix, or it could be finished away from the site. */
const MAX_SITE_CHECK_AGE_MS = 2 * millisecondsInMinute;

type ConfirmedItem = Extract<
  SyncItemInput,
  { type: PunchItem["type"] | PunchRequest["type"] | "crew_break_start" | "crew_break_end" | "help_request" }
>;

type FaceCheckStep = { name: "faceCheck"; request: LocatedPunch; templateVector: number[]; locatedAtMs: number };
type PunchStep =
  | { name: "idle" | "saving" }
  | { name: "locating"; request: PunchRequest }
  | { name: "refused"; request: PunchRequest; refusal: Refusal }
  | FaceCheckStep
  | { name: "saveFailed"; retryAction: () => Promise<void> }
  | { name: "confirmed"; item: ConfirmedItem; savedAt: string };

export type PunchSteps = ReturnType<typeof usePunchSteps>;

function createTemplateRefusal(request: PunchRequest, { status }: FaceTemplateState): Refusal {
  if (status !== "not_enrolled" && status !== "reset_required") {
    return { reason: "template_unavailable" };
  }
  const worker = getCrewWorker(request);
  return worker ? { reason: "worker_not_enrolled", workerName: worker.name } : { reason: status };
}

/** Takes a punch, the user's own or a crew member's, through the geofence and the face check into the sync queue. */
export function usePunchSteps(tracker: LocationTracker, getFaceTemplate: (request: PunchRequest) => FaceTemplateState) {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDependencies();
  const [step, setStep] = useState<PunchStep>({ name: "idle" });
  // A ref, because the second press of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(pendingStep: PunchStep, action: () => Promise<PunchStep>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStep(pendingStep);
    const nextStep = await action().catch((error: unknown): PunchStep => {
      crashReporter.recordError(error);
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

  async function saveItem(item: ConfirmedItem, onSaved?: () => Promise<void>): Promise<PunchStep> {
    const { deviceCreatedAt } = await dispatch(enqueueSyncItem(item));
    await onSaved?.();
    return { name: "confirmed", item, savedAt: deviceCreatedAt };
  }

  async function checkPunch(punchRequest: PunchRequest): Promise<PunchStep> {
    const faceTemplate = getFaceTemplate(punchRequest);
    if (faceTemplate.status !== "enrolled") {
      faceTemplate.refetch();
      return { name: "refused", request: punchRequest, refusal: createTemplateRefusal(punchRequest, faceTemplate) };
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

  return {
    step,
    isBusy: step.name === "locating" || step.name === "saving",
    startPunch: (request: PunchRequest) => runAction({ name: "locating", request }, () => checkPunch(request)),
    completePunch: (faceCheck: FaceCheckStep, faceScore: number) =>
      runAction({ name: "saving" }, () => savePunch(faceCheck, faceScore)),
    /** For a break, a cost code change or a help request, which need neither a fix nor a face check. */
    saveUncheckedPunch: (item: ConfirmedItem, onSaved?: () => Promise<void>) =>
      runAction({ name: "saving" }, () => saveItem(item, onSaved)),
    resetFlow: () => setStep({ name: "idle" }),
  };
}
