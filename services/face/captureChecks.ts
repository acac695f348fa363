import type { CameraFrame, DetectedFace } from "@/services/face/camera";

const MAX_YAW_DEGREES = 20;
const MIN_TURNED_YAW_DEGREES = 7;
const MIN_MEAN_LUMA = 45;
const MIN_FACE_WIDTH_RATIO = 0.3;
const MAX_FACE_WIDTH_RATIO = 0.95;
const MAX_CENTER_OFFSET_RATIO = 0.2;

/** `any` is every yaw within the limit. `left` and `right` are the person's own. */
export type Pose = "any" | "straight" | "left" | "right";

export const ENROLLMENT_POSES: readonly Pose[] = ["straight", "left", "right"];

export type FramingHint = "too_dark" | "no_face" | "multiple_faces" | "too_far" | "too_close" | "off_center";
export type PoseHint = "face_camera" | "turn_left" | "turn_right" | "turn_less";

/** Returns what to correct about light and framing, or null when `frame` shows exactly one usable face. */
export function getFramingHint(frame: CameraFrame): FramingHint | null {
  const [face, ...otherFaces] = frame.faces;
  // Darkness comes first because it is the usual reason that no face is detected.
  if (frame.meanLuma < MIN_MEAN_LUMA) return "too_dark";
  if (face === undefined) return "no_face";
  if (otherFaces.length > 0) return "multiple_faces";

  const { x, y, width, height } = face.bounds;
  const widthRatio = width / Math.min(frame.width, frame.height);
  if (widthRatio < MIN_FACE_WIDTH_RATIO) return "too_far";
  if (widthRatio > MAX_FACE_WIDTH_RATIO) return "too_close";

  const offsetRatio = Math.hypot((x + width / 2) / frame.width - 0.5, (y + height / 2) / frame.height - 0.5);
  return offsetRatio <= MAX_CENTER_OFFSET_RATIO ? null : "off_center";
}

/** Returns how to turn the head, or null when `face` is in `pose`. */
export function getPoseHint({ yawDegrees, landmarks }: DetectedFace, pose: Pose): PoseHint | null {
  // The detector omits the landmarks that a turned head hides.
  if (landmarks === undefined) return "face_camera";

  if (pose === "any" || pose === "straight") {
    const maxYawDegrees = pose === "any" ? MAX_YAW_DEGREES : MIN_TURNED_YAW_DEGREES;
    return Math.abs(yawDegrees) <= maxYawDegrees ? null : "face_camera";
  }

  const turnDegrees = pose === "left" ? yawDegrees : -yawDegrees;
  if (turnDegrees > MAX_YAW_DEGREES) return "turn_less";
  return turnDegrees > MIN_TURNED_YAW_DEGREES ? null : `turn_${pose}`;
}
