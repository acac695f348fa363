import { advanceBlinkState, areEyesOpen, type BlinkState } from "@/services/face/blink";
import type { CameraFrame, FaceCapture } from "@/services/face/camera";
import { type FramingHint, getFramingHint, getPoseHint, type Pose, type PoseHint } from "@/services/face/captureChecks";

/** The checks that a frame must pass, in order. */
export const CAPTURE_CHECKS = ["framing", "pose", "blink"] as const;

export interface CaptureGuidance {
  hint: FramingHint | PoseHint | "open_eyes" | "blink" | "hold_still";
  /** How many of `CAPTURE_CHECKS` the frame passed. */
  passedCheckCount: number;
}

export interface FrameEvaluation extends CaptureGuidance {
  blinkState: BlinkState;
  /** Present when the frame passed every check, shows open eyes and carries its image. */
  capture?: FaceCapture;
}

export function evaluateFrame(frame: CameraFrame, pose: Pose, previousBlinkState: BlinkState): FrameEvaluation {
  const blinkState = advanceBlinkState(previousBlinkState, frame.faces);
  const [face] = frame.faces;

  const framingHint = getFramingHint(frame);
  if (framingHint !== null || face === undefined) {
    return { blinkState, hint: framingHint ?? "no_face", passedCheckCount: 0 };
  }
  const poseHint = getPoseHint(face, pose);
  if (poseHint !== null) {
    return { blinkState, hint: poseHint, passedCheckCount: 1 };
  }
  if (blinkState.phase !== "complete") {
    return { blinkState, hint: blinkState.phase === "awaiting_close" ? "blink" : "open_eyes", passedCheckCount: 2 };
  }
  if (!areEyesOpen(face)) {
    return { blinkState, hint: "open_eyes", passedCheckCount: 3 };
  }
  const capture = frame.image && face.landmarks && { image: frame.image, landmarks: face.landmarks };
  return { blinkState, hint: "hold_still", passedCheckCount: 3, capture };
}
