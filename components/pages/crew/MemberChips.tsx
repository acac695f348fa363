import { useTranslation } from "react-i18next";

import { StatusChip, type Tone } from "@/components/common";

import { type CrewMember, listAttentionFlags } from "./crewMembers";

const STATE_TONES: Record<CrewMember["state"], Tone> = {
  not_in: "danger",
  working: "success",
  on_break: "warning",
  clocked_out: "neutral",
  other_project: "neutral",
};

type MemberChipsProps = {
  member: CrewMember;
};

export function MemberChips({ member }: MemberChipsProps) {
  const { t } = useTranslation();

  return (
    <>
      <StatusChip label={t(`crew.states.${member.state}`)} tone={STATE_TONES[member.state]} />
      {listAttentionFlags(member).map((flag) => (
        <StatusChip key={flag} label={t(`crew.flags.${flag}`, { minutes: member.lateMinutes })} tone="warning" />
      ))}
      {member.hasPendingPunch && <StatusChip label={t("sync.statuses.pending")} icon="cloud-arrow-up" tone="warning" />}
    </>
  );
}
