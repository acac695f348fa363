import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, ListCard, ListRow, ModalSheet } from "@/components/common";
import { BREAK_ICONS, findOpenBreak, type LocalEntry } from "@/components/pages/hours";
import type { LocationTracker } from "@/services/locationTracker";
import { BREAK_TYPES, type BreakTimes } from "@/utils/workedTime";

import { createSwitchJobItem, type Job } from "./punchRequests";
import { SwitchJobSheet } from "./SwitchJobSheet";
import { useActiveCostCodes, useAssignedProjects } from "./useJobOptions";
import type { PunchFlow } from "./usePunchFlow";

type ShiftActionsProps = {
  openEntry: LocalEntry;
  tracker: LocationTracker;
  flow: PunchFlow;
};

/** The break and Switch job buttons, with their sheets. */
export function ShiftActions({
  openEntry,
  tracker,
  flow: { isBusy, startPunch, saveUncheckedPunch },
}: ShiftActionsProps) {
  const { t } = useTranslation();
  const projects = useAssignedProjects();
  const costCodes = useActiveCostCodes();
  const [openSheet, setOpenSheet] = useState<"break" | "switchJob">();
  const closeSheet = () => setOpenSheet(undefined);
  const entryId = openEntry.id;

  function startBreak(breakType: BreakTimes["type"]) {
    closeSheet();
    void saveUncheckedPunch({ type: "break_start", entryId, breakType });
  }

  function switchJob(job: Job) {
    closeSheet();
    if (job.project.id === openEntry.projectId) {
      void saveUncheckedPunch(createSwitchJobItem(entryId, job));
    } else {
      void startPunch({ type: "switch_job", entryId, ...job });
    }
  }

  if (findOpenBreak(openEntry)) {
    return (
      <Button
        label={t("clock.endBreak")}
        icon="person-digging"
        disabled={isBusy}
        onPress={() => saveUncheckedPunch({ type: "break_end", entryId })}
      />
    );
  }

  const initialProject = projects.find(({ id }) => id === openEntry.projectId) ?? projects[0];
  const hasOtherJob = costCodes.length > 0 || projects.some(({ id }) => id !== openEntry.projectId);
  return (
    <>
      <ButtonRow>
        <Button
          label={t("clock.startBreak")}
          icon="mug-hot"
          variant="secondary"
          disabled={isBusy}
          onPress={() => setOpenSheet("break")}
        />
        {initialProject && hasOtherJob && (
          <Button
            label={t("clock.switchJob.shortTitle")}
            accessibilityLabel={t("clock.switchJob.title")}
            icon="right-left"
            variant="secondary"
            disabled={isBusy}
            onPress={() => setOpenSheet("switchJob")}
          />
        )}
      </ButtonRow>
      <ModalSheet isVisible={openSheet === "break"} title={t("clock.chooseBreak")} onClose={closeSheet}>
        <ListCard>
          {BREAK_TYPES.map((type) => (
            <ListRow
              key={type}
              icon={BREAK_ICONS[type]}
              title={t(`hours.breakTypes.${type}`)}
              subtitle={t(`clock.breakHints.${type}`)}
              onPress={() => startBreak(type)}
            />
          ))}
        </ListCard>
      </ModalSheet>
      {openSheet === "switchJob" && initialProject && (
        <SwitchJobSheet
          openEntry={openEntry}
          initialProject={initialProject}
          tracker={tracker}
          onConfirm={switchJob}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
