import { useEffect, useEffectEvent, useState } from "react";

import { useDependencies } from "@/services/dependencies";
import { addMismatch, MAX_ATTEMPT_COUNT } from "@/services/face/attempts";
import type { FaceCapture } from "@/services/face/camera";
import { isMatchingScore, scoreCapture } from "@/services/face/matching";
import type { Vector } from "@/services/face/vector";

import { useAttemptRecord } from "./useAttemptRecord";

export interface FaceCheckOptions {
  /** The worker being checked, who in crew mode is not the signed-in user. */
  userId: string;
  templateVector: Vector;
  onMatch: (faceScore: number) => void;
  /** Called once, with the score of the mismatch that starts the block. */
  onAttemptsExhausted: (faceScore: number) => Promise<unknown>;
}

type FaceCheckState =
  { status: "capturing" | "scoring" | "mismatch" | "technical_error" } | { status: "matched"; faceScore: number };

interface FaceCheck {
  status: FaceCheckState["status"];
  remainingAttemptCount: number;
  checkCapture: (capture: FaceCapture) => void;
  reportError: (error: unknown) => void;
  restartCapture: () => void;
}

export function useFaceCheck({ userId, templateVector, onMatch, onAttemptsExhausted }: FaceCheckOptions): FaceCheck {
  const { crashReporter, faceModel } = useDependencies();
  const [attemptRecord, saveAttemptRecord] = useAttemptRecord(userId);
  const [state, setState] = useState<FaceCheckState>({ status: "capturing" });

  // An effect, so that closing the check while it is scoring cancels the punch. A mismatch still counts.
  const reportMatch = useEffectEvent(onMatch);
  useEffect(() => {
    if (state.status === "matched") reportMatch(state.faceScore);
  }, [state]);

  async function recordAttempt(capture: FaceCapture): Promise<FaceCheckState> {
    const faceScore = await scoreCapture(faceModel, capture, templateVector);
    if (isMatchingScore(faceScore)) {
      await saveAttemptRecord(undefined);
      return { status: "matched", faceScore };
    }

    const nextRecord = addMismatch(attemptRecord, Date.now());
    // The alert is queued first, so that killing the app cannot suppress it.
    if (nextRecord.blockedAtMs !== null) await onAttemptsExhausted(faceScore);
    await saveAttemptRecord(nextRecord);
    return { status: "mismatch" };
  }

  function reportError(error: unknown): void {
    crashReporter.recordError(error);
    setState({ status: "technical_error" });
  }

  return {
    status: state.status,
    remainingAttemptCount: MAX_ATTEMPT_COUNT - attemptRecord.mismatchCount,
    checkCapture(capture) {
      setState({ status: "scoring" });
      recordAttempt(capture).then(setState, reportError);
    },
    reportError,
    restartCapture: () => setState({ status: "capturing" }),
  };
}
