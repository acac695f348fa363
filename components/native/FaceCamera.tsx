import { useCallback } from "react";
import { Platform, StyleSheet } from "react-native";
import {
  Camera,
  CommonResolutions,
  type Frame,
  HybridFrameConverter,
  useFrameOutput,
} from "react-native-vision-camera";
import { type Face, type FaceDetectorOptions, useFaceDetector } from "react-native-vision-camera-face-detector";
import { scheduleOnRN } from "react-native-worklets";

import type { DetectedFace, FaceCameraProps } from "@/services/face/camera";
import { measureMeanLuma, type RasterImage } from "@/services/face/image";
import { useIsAppActive } from "@/services/useIsAppActive";

// A module constant, because useFaceDetector creates a detector for each new options object.
// `runContours` stays off: it limits detection to one face, which would hide a second person.
const DETECTOR_OPTIONS: FaceDetectorOptions = {
  performanceMode: "accurate",
  runLandmarks: true,
  runClassifications: true,
  trackingEnabled: true,
};

function toDetectedFace(face: Face): DetectedFace {
  "worklet";
  const { LEFT_EYE, RIGHT_EYE, MOUTH_LEFT, MOUTH_RIGHT } = face.landmarks ?? {};
  const hasLandmarks = LEFT_EYE && RIGHT_EYE && MOUTH_LEFT && MOUTH_RIGHT;
  return {
    bounds: face.bounds,
    yawDegrees: face.yawAngle,
    landmarks: hasLandmarks ? { eyes: [LEFT_EYE, RIGHT_EYE], mouthCorners: [MOUTH_LEFT, MOUTH_RIGHT] } : undefined,
    leftEyeOpenProbability: face.leftEyeOpenProbability,
    rightEyeOpenProbability: face.rightEyeOpenProbability,
    trackingId: face.trackingId,
  };
}

function readMeanLuma(frame: Frame): number {
  "worklet";
  const [lumaPlane] = frame.getPlanes();
  if (lumaPlane === undefined) {
    throw new Error(`frame with pixelFormat=${frame.pixelFormat} has no planes`);
  }
  return measureMeanLuma(new Uint8Array(lumaPlane.getPixelBuffer()), {
    width: frame.width,
    height: frame.height,
    bytesPerRow: lumaPlane.bytesPerRow,
  });
}

/** Convert `frame` in memory. Taking a photo instead would need a file for the detector. */
function readImage(frame: Frame): RasterImage {
  "worklet";
  const image = HybridFrameConverter.convertFrameToImage(frame);
  try {
    const { buffer, width, height, pixelFormat } = image.toRawPixelData(false);
    return { pixels: new Uint8Array(buffer).slice(), width, height, channelOrder: pixelFormat };
  } finally {
    image.dispose();
  }
}

// Detection is slower than the sensor, so drops are expected. Without a handler, vision-camera logs each one.
function ignoreDroppedFrame(): void {}

export function FaceCamera({ shouldIncludeImage, onFrame, onError }: FaceCameraProps) {
  const isAppActive = useIsAppActive();
  const detector = useFaceDetector(DETECTOR_OPTIONS);
  const reportFrameError = useCallback((message: string) => onError(new Error(message)), [onError]);

  const processFrame = useCallback(
    (frame: Frame) => {
      "worklet";
      try {
        scheduleOnRN(onFrame, {
          width: frame.width,
          height: frame.height,
          meanLuma: readMeanLuma(frame),
          faces: detector.detectFaces(frame).map(toDetectedFace),
          image: shouldIncludeImage ? readImage(frame) : undefined,
        });
      } catch (error) {
        scheduleOnRN(reportFrameError, String(error));
      } finally {
        frame.dispose();
      }
    },
    [detector, onFrame, reportFrameError, shouldIncludeImage],
  );

  const frameOutput = useFrameOutput({
    // ML Kit accepts only YUV, and Android cannot rotate the default format.
    pixelFormat: "yuv",
    // Gives pixels and landmarks the same upright coordinates on both platforms.
    enablePhysicalBufferRotation: true,
    targetResolution: CommonResolutions.VGA_4_3,
    onFrame: processFrame,
    onFrameDropped: ignoreDroppedFrame,
  });

  // Only the preview may be mirrored. On Android "auto" does that, and Android 12 and older ignore "off".
  // On iOS "auto" mirrors the frames too, so the view is flipped instead.
  const isAndroid = Platform.OS === "android";

  return (
    <Camera
      device="front"
      isActive={isAppActive}
      outputs={[frameOutput]}
      mirrorMode={isAndroid ? "auto" : "off"}
      orientationSource="interface"
      // Android can clip a preview only in this mode.
      implementationMode="compatible"
      resizeMode="cover"
      onError={onError}
      style={[styles.preview, !isAndroid && styles.mirrored]}
    />
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
