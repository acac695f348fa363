import { minutesInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { type IconName, StatusChip, type Tone } from "@/components/common";
import { formatDuration } from "@/utils/format";

import { type CrewMember, listAttentionFlags } from "./crewMembers";

const STATE_TONES: Record<CrewMember["state"], Tone> = {
  not_in: "danger",
  working: "success",
  on_break: "warning",
  clocked_out: "neutral",
  other_project: "neutral",
};

type MemberStateChipProps = {
  state: CrewMember["state"];
  icon?: IconName;
};

export function MemberStateChip({ state, icon }: MemberStateChipProps) {
  const { t } = useTranslation();

  return <StatusChip label={t(`crew.states.${state}`)} tone={STATE_TONES[state]} icon={icon} />;
}

type MemberChipsProps = {
  member: CrewMember;
};

export function MemberChips({ member }: MemberChipsProps) {
  const { t } = useTranslation();
  const { state, lateMinutes, hasPendingPunch } = member;
  const duration =
    lateMinutes < minutesInHour ? t("crew.minutes", { minutes: lateMinutes }) : formatDuration(lateMinutes);

  return (
    <>
      <MemberStateChip state={state} />
      {listAttentionFlags(member).map((flag) => (
        <StatusChip key={flag} label={t(`crew.flags.${flag}`, { duration })} tone="warning" />
      ))}
      {hasPendingPunch && <StatusChip label={t("sync.statuses.pending")} icon="cloud-arrow-up" tone="warning" />}
    </>
  );
}
