import { useOwnFaceTemplate } from "@/components/pages/face";
import { useDependencies } from "@/services/dependencies";
import type { LocationTracker } from "@/services/locationTracker";

import type { PunchRequest } from "./punchRequests";
import type { HelpCause } from "./refusals";
import { useFirstAttempt } from "./useFirstAttempt";
import { usePunchSteps } from "./usePunchSteps";

export type PunchFlow = ReturnType<typeof usePunchFlow>;

/** The steps of the user's own punch, with "Ask my foreman". */
export function usePunchFlow(tracker: LocationTracker, clockStateKey: string) {
  const { crashReporter } = useDependencies();
  const faceTemplate = useOwnFaceTemplate();
  const steps = usePunchSteps(tracker, () => faceTemplate);
  const [firstAttempt, saveFirstAttempt] = useFirstAttempt(clockStateKey);

  function startPunch(request: PunchRequest): Promise<void> {
    if (firstAttempt === undefined) {
      // Not awaited, since the punch does not depend on it.
      saveFirstAttempt({ attemptedAt: new Date().toISOString(), isHelpRequested: false }).catch(
        crashReporter.recordError,
      );
    }
    return steps.startPunch(request);
  }

  function askForeman(request: PunchRequest, cause: HelpCause): Promise<void> {
    const firstAttemptAt = firstAttempt?.attemptedAt ?? new Date().toISOString();
    const punchType = request.type === "clock_out" ? "clock_out" : "clock_in";
    return steps.saveUncheckedPunch(
      { type: "help_request", projectId: request.project.id, punchType, cause, firstAttemptAt },
      // The request is already queued, so a Retry would queue it twice.
      () => saveFirstAttempt({ attemptedAt: firstAttemptAt, isHelpRequested: true }).catch(crashReporter.recordError),
    );
  }

  return { ...steps, firstAttempt, startPunch, askForeman };
}
