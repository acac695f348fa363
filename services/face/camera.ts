import type { Point, RasterImage } from "@/services/face/image";

/** Each pair may be in either order: detectors disagree on whose left "left" is. */
export interface FaceLandmarks {
  eyes: [Point, Point];
  mouthCorners: [Point, Point];
}

/** One detector result, in pixels of the upright, unmirrored frame. */
export interface DetectedFace {
  bounds: { x: number; y: number; width: number; height: number };
  /** Positive when the person turns to their own left. */
  yawDegrees: number;
  landmarks?: FaceLandmarks;
  leftEyeOpenProbability?: number;
  rightEyeOpenProbability?: number;
  trackingId?: number;
}

export interface CameraFrame {
  width: number;
  height: number;
  /** Mean luma of the frame's central region, from 0 to 255. */
  meanLuma: number;
  faces: DetectedFace[];
  image?: RasterImage;
}

/** A front camera preview that fills its parent and runs while it is mounted. */
export interface FaceCameraProps {
  /** Frames carry `image` only while this is true, because copying pixels lowers the frame rate. */
  shouldIncludeImage: boolean;
  onFrame: (frame: CameraFrame) => void;
  onError: (error: unknown) => void;
}

/** The pixels and landmarks of an accepted frame. It exists only in memory. */
export interface FaceCapture {
  image: RasterImage;
  landmarks: FaceLandmarks;
}
