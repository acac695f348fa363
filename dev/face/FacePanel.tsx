import { useSyncExternalStore } from "react";

import type { FakeFaceControls, ModelFault } from "@/dev/face/fakeFaceDevices";
import type { CameraCondition } from "@/dev/face/frames";
import type { Person } from "@/dev/face/portraits";
import { ToolbarPanel, ToolbarSelect } from "@/dev/preview/toolbarFields";
import type { PermissionStatus } from "@/services/device";

const PERSON_LABELS: Record<Person, string> = { collins: "Eileen Collins", hopper: "Grace Hopper" };

const CONDITION_LABELS: Record<CameraCondition, string> = {
  normal: "Follows the hints",
  nobody: "Nobody",
  two_faces: "Two faces",
  eyes_closed: "Eyes closed",
  turned_away: "Turned away",
  too_far: "Too far",
  too_dark: "Too dark",
  no_blink: "Never blinks",
  no_head_turn: "Never turns their head",
};

const MODEL_FAULT_LABELS: Record<ModelFault, string> = {
  none: "Working",
  load_error: "Fails to load",
  zeros: "Returns zeros",
  nan: "Returns NaN",
};

const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  granted: "Granted",
  undetermined: "Not asked yet",
  denied: "Denied",
  blocked: "Blocked",
};

export function FacePanel({ face }: { face: FakeFaceControls }) {
  const { person, condition, modelFault, permission } = useSyncExternalStore(face.state.subscribe, face.state.getState);

  return (
    <ToolbarPanel title="Face camera">
      <ToolbarSelect label="Person" value={person} options={PERSON_LABELS} onChange={face.setPerson} />
      <ToolbarSelect label="Condition" value={condition} options={CONDITION_LABELS} onChange={face.setCondition} />
      <ToolbarSelect label="Face model" value={modelFault} options={MODEL_FAULT_LABELS} onChange={face.setModelFault} />
      <ToolbarSelect
        label="Camera permission"
        value={permission}
        options={PERMISSION_LABELS}
        onChange={face.setPermission}
      />
    </ToolbarPanel>
  );
}
