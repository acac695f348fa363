import { PERSONS, type Person, PORTRAITS } from "@/dev/face/portraits";
import { fitSimilarityTransform } from "@/services/face/alignment";
import type { CameraFrame, DetectedFace, FaceCapture, FaceLandmarks } from "@/services/face/camera";
import { type Point, type RasterImage, transformPoint, warpImage } from "@/services/face/image";

export const FRAME_SIZE = { width: 180, height: 240 };
const FRAME_CENTER = { x: FRAME_SIZE.width / 2, y: FRAME_SIZE.height / 2 };
const NORMAL_MEAN_LUMA = 130;

export type CameraCondition =
  | "normal"
  | "nobody"
  | "two_faces"
  | "eyes_closed"
  | "turned_away"
  | "too_far"
  | "too_dark"
  | "no_blink"
  | "no_head_turn";

/** What the fake camera sees in one frame. Yaw and eye state exist only in the detector result, not in the pixels. */
export interface Scene {
  person: Person;
  faceCount: number;
  faceWidthRatio: number;
  rollDegrees: number;
  yawDegrees: number;
  brightnessGain: number;
  areEyesOpen: boolean;
}

// The person blinks, looks straight, then turns left and right, which completes both a face check and an enrollment.
const YAW_CYCLE_DEGREES = [0, 0, 0, 0, 0, 0, 12, 12, 12, -12, -12, -12];
const BLINK_CYCLE_INDEX = 1;

const CONDITION_OVERRIDES: Record<CameraCondition, Partial<Scene>> = {
  normal: {},
  nobody: { faceCount: 0 },
  two_faces: { faceCount: 2 },
  eyes_closed: { areEyesOpen: false },
  turned_away: { yawDegrees: 35 },
  too_far: { faceWidthRatio: 0.2 },
  too_dark: { brightnessGain: 0.2 },
  no_blink: { areEyesOpen: true, yawDegrees: 0 },
  no_head_turn: { yawDegrees: 0 },
};

export function createScene(person: Person, condition: CameraCondition, frameIndex: number): Scene {
  const cycleIndex = frameIndex % YAW_CYCLE_DEGREES.length;
  return {
    person,
    faceCount: 1,
    faceWidthRatio: 0.58 + 0.03 * Math.sin(frameIndex / 11),
    rollDegrees: 5 * Math.sin(frameIndex / 8),
    yawDegrees: YAW_CYCLE_DEGREES[cycleIndex] ?? 0,
    brightnessGain: 0.9 + 0.1 * Math.cos(frameIndex / 14),
    areEyesOpen: cycleIndex !== BLINK_CYCLE_INDEX,
    ...CONDITION_OVERRIDES[condition],
  };
}

/** Maps a point of the portrait to the frame, where the face is centered, scaled and rolled. */
export function mapToFrame({ person, faceWidthRatio, rollDegrees }: Scene, point: Point): Point {
  const { x, y, width, height } = PORTRAITS[person].bounds;
  const scale = (faceWidthRatio * FRAME_SIZE.width) / width;
  const rollRadians = (rollDegrees * Math.PI) / 180;
  return transformPoint(
    { scaledCos: scale * Math.cos(rollRadians), scaledSin: scale * Math.sin(rollRadians), translation: FRAME_CENTER },
    { x: point.x - x - width / 2, y: point.y - y - height / 2 },
  );
}

function getFrameLandmarks(scene: Scene): FaceLandmarks {
  const { eyes, mouthCorners } = PORTRAITS[scene.person].landmarks;
  // Right to left, so that the preview exercises the alignment's reordering.
  return {
    eyes: [mapToFrame(scene, eyes[1]), mapToFrame(scene, eyes[0])],
    mouthCorners: [mapToFrame(scene, mouthCorners[1]), mapToFrame(scene, mouthCorners[0])],
  };
}

/** Returns the detector's view of `scene`, without pixels. */
export function createFrame(scene: Scene): CameraFrame {
  const faceSize = scene.faceWidthRatio * FRAME_SIZE.width;
  const eyeOpenProbability = scene.areEyesOpen ? 0.97 : 0.04;
  const face: DetectedFace = {
    bounds: { x: FRAME_CENTER.x - faceSize / 2, y: FRAME_CENTER.y - faceSize / 2, width: faceSize, height: faceSize },
    yawDegrees: scene.yawDegrees,
    landmarks: getFrameLandmarks(scene),
    leftEyeOpenProbability: eyeOpenProbability,
    rightEyeOpenProbability: eyeOpenProbability,
    trackingId: PERSONS.indexOf(scene.person),
  };
  return {
    ...FRAME_SIZE,
    meanLuma: NORMAL_MEAN_LUMA * scene.brightnessGain,
    faces: Array.from({ length: scene.faceCount }, () => face),
  };
}

/** Rotate, scale and relight `portraitImage` as `scene` describes. */
export function renderCapture(scene: Scene, portraitImage: RasterImage): FaceCapture {
  const frameToPortrait = fitSimilarityTransform(
    PORTRAITS[scene.person].landmarks.eyes.map((eye) => ({ from: mapToFrame(scene, eye), to: eye })),
  );
  const values = warpImage(portraitImage, frameToPortrait, FRAME_SIZE);
  const pixels = new Uint8Array(values.map((value) => value * scene.brightnessGain));
  return { image: { ...FRAME_SIZE, pixels, channelOrder: "RGB" }, landmarks: getFrameLandmarks(scene) };
}
