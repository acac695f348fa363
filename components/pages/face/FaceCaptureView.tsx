import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { StatusChip, Text } from "@/components/common";
import { PermissionDeniedState } from "@/components/layout";
import { theme } from "@/constants/theme";
import { useDependencies } from "@/services/dependencies";
import type { FaceCapture } from "@/services/face/camera";
import type { Pose } from "@/services/face/captureChecks";
import { CAPTURE_CHECKS } from "@/services/face/frameEvaluation";
import { usePermission } from "@/services/usePermission";

import { FaceOval } from "./FaceOval";
import { useFaceCapture } from "./useFaceCapture";

const PENDING_CHECK_ICONS = { framing: "expand", pose: "arrows-left-right", blink: "eye" } as const;

type GuidedCameraProps = {
  poses: readonly Pose[];
  onComplete: (captures: FaceCapture[]) => void;
  onError: (error: unknown) => void;
};

type FaceCaptureViewProps = GuidedCameraProps & { isClockOut?: boolean; onPermissionDenied?: () => void };

/** Asks for the camera, then guides the user through `poses` and captures each without a shutter button. */
export function FaceCaptureView({ isClockOut = false, onPermissionDenied, ...cameraProps }: FaceCaptureViewProps) {
  const { t } = useTranslation();
  const isGranted = usePermission(useDependencies().cameraPermission);
  const isFocused = useIsFocused();
  const isDenied = isGranted === false;

  useEffect(() => {
    if (isDenied) onPermissionDenied?.();
  }, [isDenied, onPermissionDenied]);

  if (isDenied) {
    const title = t(isClockOut ? "face.camera.clockOutTitle" : "face.camera.title");
    return <PermissionDeniedState icon="camera" title={title} message={t("face.camera.message")} />;
  }
  return isGranted && isFocused ? <GuidedCamera {...cameraProps} /> : <FaceOval progress={0} />;
}

function GuidedCamera({ poses, onComplete, onError }: GuidedCameraProps) {
  const { t } = useTranslation();
  const { FaceCamera } = useDependencies();
  const { hint, passedCheckCount, hasBlinked, capturedCount, handleFrame } = useFaceCapture(poses, onComplete);
  const hintText = t(`face.capture.hints.${hint}`);
  const poseLabel = t(`face.capture.poses.${poses[capturedCount] ?? "any"}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(hintText);
  }, [hintText]);

  return (
    <>
      <FaceOval progress={(capturedCount + passedCheckCount / CAPTURE_CHECKS.length) / poses.length}>
        <FaceCamera shouldIncludeImage={hint === "hold_still"} onFrame={handleFrame} onError={onError} />
      </FaceOval>
      {poses.length > 1 && (
        <Text variant="bodyMedium" color="textSecondary" align="center">
          {t("face.enrollment.progress", { number: capturedCount + 1, total: poses.length })}
        </Text>
      )}
      <Text variant="headline" align="center">
        {hintText}
      </Text>
      <View style={styles.checks}>
        {CAPTURE_CHECKS.map((check, index) => {
          const isPassed = check === "blink" ? hasBlinked : index < passedCheckCount;
          return (
            <StatusChip
              key={check}
              label={check === "pose" ? poseLabel : t(`face.capture.checks.${check}`)}
              tone={isPassed ? "success" : "neutral"}
              icon={isPassed ? "check" : PENDING_CHECK_ICONS[check]}
            />
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary" align="center" style={styles.tip}>
        {t("face.capture.tip")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  checks: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: theme.spacing.sm },
  tip: { marginTop: "auto", paddingVertical: theme.spacing.md },
});
