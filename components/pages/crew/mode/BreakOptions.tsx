import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/common";
import { BREAK_TYPES, type BreakTimes } from "@/utils/workedTime";

import type { BreakPunchType } from "../crewMembers";

type BreakOptionsProps = {
  punchType: BreakPunchType;
  breakType: BreakTimes["type"];
  onPunchTypeChange: (punchType: BreakPunchType) => void;
  onBreakTypeChange: (breakType: BreakTimes["type"]) => void;
};

export function BreakOptions({ punchType, breakType, onPunchTypeChange, onBreakTypeChange }: BreakOptionsProps) {
  const { t } = useTranslation();

  function selectOption(value: BreakTimes["type"] | "break_end") {
    if (value === "break_end") {
      onPunchTypeChange(value);
    } else {
      onPunchTypeChange("break_start");
      onBreakTypeChange(value);
    }
  }

  return (
    <SegmentedControl
      options={[
        ...BREAK_TYPES.map((value) => ({ value, label: t(`hours.breakTypes.${value}`) })),
        { value: "break_end", label: t("clock.endBreak") },
      ]}
      value={punchType === "break_end" ? punchType : breakType}
      onChange={selectOption}
    />
  );
}
