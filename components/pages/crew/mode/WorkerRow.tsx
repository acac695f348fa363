import { useTranslation } from "react-i18next";

import { Avatar, ListRow, Spinner, StatusChip } from "@/components/common";
import { BREAK_ICONS } from "@/components/pages/hours";
import type { BreakTimes } from "@/utils/workedTime";

import { type CrewMember, type CrewPunchType, isExpectedPunch } from "../crewMembers";
import { MemberStateChip } from "../MemberChips";

const ACTION_APPEARANCES = {
  clock_in: { icon: "play", tone: "success" },
  meal: { icon: BREAK_ICONS.meal, tone: "primary" },
  rest: { icon: BREAK_ICONS.rest, tone: "primary" },
  break_end: { icon: "person-digging", tone: "primary" },
  clock_out: { icon: "stop", tone: "danger" },
} as const;

type WorkerRowProps = {
  member: CrewMember;
  punchType: CrewPunchType;
  breakType: BreakTimes["type"];
  isLocating: boolean;
  onPress: () => void;
};

/** Always has one chip, so that a punch does not change its height and move the rows below it. */
export function WorkerRow({ member, punchType, breakType, isLocating, onPress }: WorkerRowProps) {
  const { t } = useTranslation();
  const action = punchType === "break_start" ? breakType : punchType;
  const chip = isExpectedPunch(member, punchType) ? (
    <StatusChip label={t(`crew.mode.actions.${action}`)} {...ACTION_APPEARANCES[action]} />
  ) : (
    <MemberStateChip state={member.state} icon={member.hasPendingPunch ? "cloud-arrow-up" : undefined} />
  );

  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={isLocating ? t("clock.locatingHint") : member.trade}
      trailing={isLocating ? <Spinner /> : chip}
      chevron="none"
      onPress={onPress}
    />
  );
}
