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
import { type LaborLine, MAX_LINE_COUNT, type TicketContent, type TicketLine } from "../ticket";

type Suggestion = { line: LaborLine; isEstimate: boolean };

/** Rounding down keeps a filled line within the clocked time. */
function roundDownToStep(minutes: number): number {
  return Math.min(Math.floor(minutes / minutesInHour / HOURS_STEP) * HOURS_STEP, MAX_HOURS);
}

type FillLaborButtonProps = {
  content: TicketContent;
  onChange: (lines: TicketLine[]) => void;
};

/** Adds a line for everyone who clocked time that day and has none, and lets the foreman deselect people. */
export function FillLaborButton({ content, onChange }: FillLaborButtonProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "tickets.editor" });
  const authorId = useCurrentUser().id;
  const nowMs = useNow();
  const isToday = useToday() === content.date;
  const { currentData: clockedTimes = [], fulfilledTimeStamp = nowMs, isError } = useClockedTime(content).query;
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);
  const { lines } = content;

  const elapsedMinutes = isToday ? Math.max(differenceInMinutes(nowMs, fulfilledTimeStamp), 0) : 0;
  const missingLabor = clockedTimes
    .filter(({ worker }) => !lines.some((line) => line.kind === "labor" && line.userId === worker.userId))
    .map(({ worker, clockedMinutes, isClockedIn }) => ({
      ...worker,
      hours: roundDownToStep(clockedMinutes + (isClockedIn ? elapsedMinutes : 0)),
      isEstimate: isClockedIn && (isError || elapsedMinutes > 0),
    }))
    .filter(({ hours }) => hours > 0)
    .slice(0, Math.max(MAX_LINE_COUNT - lines.length, 0));

  function addMissingLabor() {
    const additions = missingLabor.map<Suggestion>(({ isEstimate, ...labor }) => ({
      line: { ...labor, id: randomUUID(), kind: "labor", rateClass: "", authorId },
      isEstimate,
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
        options={suggestions.map(({ line: { id, name, hours }, isEstimate }) => ({
          value: id,
          label: name,
          description: t(isEstimate ? "estimatedHours" : "clockedHours", { hours }),
        }))}
        selectedValues={lines.map(({ id }) => id)}
        onSelect={toggleLine}
        onClose={() => setSuggestions([])}
      />
    </>
  );
}
