import { useTranslation } from "react-i18next";

import { Avatar, ListRow, Spinner, StatusChip } from "@/components/common";

import { type CrewMember, type CrewPunchType, isExpectedPunch } from "../crewMembers";
import { MemberChips } from "../MemberChips";

const ACTION_APPEARANCES = {
  clock_in: { icon: "play", tone: "success" },
  break_start: { icon: "pause", tone: "primary" },
  break_end: { icon: "play", tone: "primary" },
  clock_out: { icon: "stop", tone: "danger" },
} as const;

type WorkerRowProps = {
  member: CrewMember;
  punchType: CrewPunchType;
  isLocating: boolean;
  onPress: () => void;
};

export function WorkerRow({ member, punchType, isLocating, onPress }: WorkerRowProps) {
  const { t } = useTranslation();
  const chips = isExpectedPunch(member, punchType) ? (
    <StatusChip label={t(`crew.mode.actions.${punchType}`)} {...ACTION_APPEARANCES[punchType]} />
  ) : (
    <MemberChips member={member} />
  );

  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={isLocating ? t("clock.locatingHint") : member.trade}
      trailing={isLocating ? <Spinner /> : chips}
      chevron="none"
      onPress={onPress}
    />
  );
}
