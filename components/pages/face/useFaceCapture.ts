import { useRef, useState } from "react";

import { INITIAL_BLINK_STATE } from "@/services/face/blink";
import type { CameraFrame, FaceCapture } from "@/services/face/camera";
import type { Pose } from "@/services/face/captureChecks";
import { type CaptureGuidance, evaluateFrame } from "@/services/face/frameEvaluation";

interface FaceCaptureState extends CaptureGuidance {
  /** One blink lasts for every pose, as long as the same face stays tracked. */
  hasBlinked: boolean;
  capturedCount: number;
  handleFrame: (frame: CameraFrame) => void;
}

/** Collects one capture for each of `poses`, in order, then call `onComplete` once. */
export function useFaceCapture(
  poses: readonly Pose[],
  onComplete: (captures: FaceCapture[]) => void,
): FaceCaptureState {
  // Several frames can arrive between two renders, so each reads its predecessor's result from a ref.
  const blinkStateRef = useRef(INITIAL_BLINK_STATE);
  const capturesRef = useRef<FaceCapture[]>([]);
  // Separate primitives, so that a frame that changes nothing causes no render.
  const [hint, setHint] = useState<CaptureGuidance["hint"]>("no_face");
  const [passedCheckCount, setPassedCheckCount] = useState(0);
  const [hasBlinked, setHasBlinked] = useState(false);
  const [capturedCount, setCapturedCount] = useState(0);

  function handleFrame(frame: CameraFrame): void {
    const captures = capturesRef.current;
    const pose = poses[captures.length];
    if (pose === undefined) return;

    const evaluation = evaluateFrame(frame, pose, blinkStateRef.current);
    blinkStateRef.current = evaluation.blinkState;
    setHint(evaluation.hint);
    setPassedCheckCount(evaluation.passedCheckCount);
    setHasBlinked(evaluation.blinkState.phase === "complete");
    if (evaluation.capture === undefined) return;

    captures.push(evaluation.capture);
    if (captures.length === poses.length) {
      onComplete(captures);
    } else {
      setCapturedCount(captures.length);
      setPassedCheckCount(0);
    }
  }

  return { hint, passedCheckCount, hasBlinked, capturedCount, handleFrame };
}
