import { differenceInMinutes } from "date-fns";
import { minutesInHour } from "date-fns/constants";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, OptionSheet } from "@/components/common";
import { useCurrentUser } from "@/services/session";
import { useNow, useToday } from "@/services/useNow";

import { useClockedTime } from "../lines/useClockedTime";
import { HOURS_STEP, MAX_HOURS } from "../numberSchemas";
import type { ClockedTime } from "../services/api";
import { type LaborLine, MAX_LINE_COUNT, type TicketLine } from "../ticket";
import type { TicketDraft } from "../ticketDrafts";

type HoursKey = "clockedHours" | "estimatedHours" | "unbilledHours";
type Suggestion = { line: LaborLine; hoursKey: HoursKey };

/** Rounding down keeps a filled line within the clocked time. */
function roundDownToStep(minutes: number): number {
  return Math.min(Math.floor(minutes / minutesInHour / HOURS_STEP) * HOURS_STEP, MAX_HOURS);
}

type FillLaborButtonProps = {
  draft: TicketDraft;
  onChange: (lines: TicketLine[]) => void;
};

/** Adds a line for everyone who has unbilled time that day and no line, and lets the foreman deselect people. */
export function FillLaborButton({ draft, onChange }: FillLaborButtonProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "tickets.editor" });
  const authorId = useCurrentUser().id;
  const nowMs = useNow();
  const isToday = useToday() === draft.date;
  const { query, getMinutesOnOtherTickets } = useClockedTime(draft);
  const { currentData: clockedTimes = [], fulfilledTimeStamp = nowMs, isError } = query;
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);
  const { lines } = draft;

  const elapsedMinutes = isToday ? Math.max(differenceInMinutes(nowMs, fulfilledTimeStamp), 0) : 0;

  function calculateUnbilledLabor(
    clockedTime: ClockedTime,
  ): ClockedTime["worker"] & { hours: number; hoursKey: HoursKey } {
    const { worker, clockedMinutes, isClockedIn } = clockedTime;
    const billedMinutes = getMinutesOnOtherTickets(clockedTime);
    const hours = roundDownToStep(clockedMinutes + (isClockedIn ? elapsedMinutes : 0) - billedMinutes);
    if (isClockedIn && (isError || elapsedMinutes > 0)) {
      return { ...worker, hours, hoursKey: "estimatedHours" };
    }
    return { ...worker, hours, hoursKey: billedMinutes > 0 ? "unbilledHours" : "clockedHours" };
  }

  const missingLabor = clockedTimes
    .filter(({ worker }) => !lines.some((line) => line.kind === "labor" && line.userId === worker.userId))
    .map(calculateUnbilledLabor)
    .filter(({ hours }) => hours > 0)
    .slice(0, Math.max(MAX_LINE_COUNT - lines.length, 0));

  function addMissingLabor() {
    const additions = missingLabor.map<Suggestion>(({ hoursKey, ...labor }) => ({
      line: { ...labor, id: randomUUID(), kind: "labor", rateClass: "", authorId },
      hoursKey,
    }));
    setSuggestions(additions);
    onChange([...lines, ...additions.map(({ line }) => line)]);
  }

  function toggleLine(lineId: string) {
    const otherLines = lines.filter(({ id }) => id !== lineId);
    const suggestedLines = suggestions.map(({ line }) => line).filter(({ id }) => id === lineId);
    onChange(otherLines.length < lines.length ? otherLines : [...lines, ...suggestedLines]);
  }

  return (
    <>
      {missingLabor.length > 0 && (
        <Button variant="tonal" icon="clock" label={t("fillLabor")} onPress={addMissingLabor} />
      )}
      <OptionSheet
        isMultiple
        isVisible={suggestions.length > 0}
        title={t("fillLaborTitle")}
        options={suggestions.map(({ line: { id, name, hours }, hoursKey }) => ({
          value: id,
          label: name,
          description: t(hoursKey, { hours }),
        }))}
        selectedValues={lines.map(({ id }) => id)}
        onSelect={toggleLine}
        onClose={() => setSuggestions([])}
      />
    </>
  );
}
