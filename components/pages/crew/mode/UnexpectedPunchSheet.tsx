import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/common";

import { type CrewMember, type CrewPunchType, isOnClock } from "../crewMembers";

type UnexpectedPunchSheetProps = {
  member: CrewMember;
  punchType: CrewPunchType;
  onConfirm: () => void;
  onClose: () => void;
};

/** Warns that a punch contradicts the member's status. Open while it is mounted. */
export function UnexpectedPunchSheet({ member, punchType, ...sheetProps }: UnexpectedPunchSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmationSheet
      {...sheetProps}
      isVisible
      title={t(`crew.mode.unexpected.${getTitleKey(member, punchType)}`, { name: member.name })}
      message={t("crew.mode.unexpected.message")}
      confirmLabel={t("crew.mode.unexpected.confirm")}
    />
  );
}

function getTitleKey(member: CrewMember, punchType: CrewPunchType) {
  if (!isOnClock(member)) {
    return member.state === "other_project" ? "otherProject" : "notClockedIn";
  }
  if (punchType === "clock_in") {
    return "clockedIn";
  }
  return member.state === "on_break" ? "onBreak" : "notOnBreak";
}
