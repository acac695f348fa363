import { useState } from "react";

import type { LocalEntry } from "@/components/pages/hours";
import type { LocationTracker } from "@/services/locationTracker";

import { ClockButton } from "./ClockButton";
import { NoProjectSheet } from "./NoProjectSheet";
import type { PunchRequest } from "./punchRequests";
import { ShiftActions } from "./ShiftActions";
import type { PunchFlow } from "./usePunchFlow";

type ClockControlsProps = {
  openEntry: LocalEntry | undefined;
  clockInRequest: PunchRequest | undefined;
  tracker: LocationTracker;
  flow: PunchFlow;
};

export function ClockControls({ openEntry, clockInRequest, tracker, flow }: ClockControlsProps) {
  const [wasPressedWithoutProject, setWasPressedWithoutProject] = useState(false);

  if (openEntry) {
    const clockOutRequest: PunchRequest = {
      type: "clock_out",
      entryId: openEntry.id,
      project: { id: openEntry.projectId },
    };
    return (
      <>
        <ShiftActions openEntry={openEntry} tracker={tracker} flow={flow} />
        <ClockButton direction="clockOut" flow={flow} onPress={() => flow.startPunch(clockOutRequest)} />
      </>
    );
  }
  return (
    <>
      <ClockButton
        direction="clockIn"
        flow={flow}
        onPress={() => (clockInRequest ? flow.startPunch(clockInRequest) : setWasPressedWithoutProject(true))}
      />
      <NoProjectSheet
        isVisible={wasPressedWithoutProject && !clockInRequest}
        onClose={() => setWasPressedWithoutProject(false)}
      />
    </>
  );
}
