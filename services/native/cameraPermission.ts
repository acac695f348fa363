import { type PermissionStatus as CameraPermissionStatus, VisionCamera } from "react-native-vision-camera";

import type { Permission, PermissionStatus } from "@/services/device";

// vision-camera reports a refusal that Android lets the app ask about again as "not-determined".
const PERMISSION_STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  authorized: "granted",
  "not-determined": "undetermined",
  denied: "blocked",
  restricted: "blocked",
};

export const cameraPermission: Permission = {
  async getStatus() {
    return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
  },
  async requestAccess() {
    await VisionCamera.requestCameraPermission();
    const status = PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
    return status === "undetermined" ? "denied" : status;
  },
};
