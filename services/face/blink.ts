import type { DetectedFace } from "@/services/face/camera";

// The gap between the two keeps detector noise around a single threshold from counting as a blink.
const MIN_OPEN_PROBABILITY = 0.6;
const MAX_CLOSED_PROBABILITY = 0.3;

/** A blink is open, closed, then open eyes of the face with `trackingId`. */
export interface BlinkState {
  trackingId?: number;
  phase: "awaiting_open" | "awaiting_close" | "awaiting_reopen" | "complete";
}

export const INITIAL_BLINK_STATE: BlinkState = { phase: "awaiting_open" };

export function areEyesOpen({ leftEyeOpenProbability = NaN, rightEyeOpenProbability = NaN }: DetectedFace): boolean {
  return Math.min(leftEyeOpenProbability, rightEyeOpenProbability) >= MIN_OPEN_PROBABILITY;
}

function areEyesClosed({ leftEyeOpenProbability = NaN, rightEyeOpenProbability = NaN }: DetectedFace): boolean {
  return Math.max(leftEyeOpenProbability, rightEyeOpenProbability) <= MAX_CLOSED_PROBABILITY;
}

/** Applies one frame's `faces`. Any change of face restarts the blink, so nobody can blink for a photo. */
export function advanceBlinkState(state: BlinkState, faces: DetectedFace[]): BlinkState {
  const [face] = faces;
  if (faces.length !== 1 || face?.trackingId === undefined) return INITIAL_BLINK_STATE;

  const { trackingId } = face;
  const { phase } = trackingId === state.trackingId ? state : INITIAL_BLINK_STATE;
  if (phase === "awaiting_open" && areEyesOpen(face)) return { trackingId, phase: "awaiting_close" };
  if (phase === "awaiting_close" && areEyesClosed(face)) return { trackingId, phase: "awaiting_reopen" };
  if (phase === "awaiting_reopen" && areEyesOpen(face)) return { trackingId, phase: "complete" };
  return { trackingId, phase };
}
