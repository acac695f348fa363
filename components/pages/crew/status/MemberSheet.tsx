import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, ModalSheet, Notice } from "@/components/common";
import { FlagList } from "@/components/pages/hours";
import { useDateFormatter } from "@/services/useDateFormatter";

import type { CrewMember } from "../crewMembers";
import { describePunches, describeRefusal } from "../memberLabels";

type MemberSheetProps = {
  member: CrewMember;
  nowMs: number;
  /** Omitted for the signed-in user, who cannot record their own time. */
  onRecord?: () => void;
  onClose: () => void;
};

/** Open while it is mounted. */
export function MemberSheet({ member, nowMs, onRecord, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const refusal = describeRefusal(member, formatter);
  const { entryId } = member;

  return (
    <ModalSheet isVisible title={member.name} message={describePunches(member, formatter, nowMs)} onClose={onClose}>
      {refusal !== undefined && <Notice tone="warning" message={refusal} />}
      <FlagList flags={member.flags} />
      {onRecord ? (
        <Button icon="pen" label={t("crew.record.title")} onPress={onRecord} />
      ) : (
        <Notice tone="neutral" message={t("crew.record.ownTime")} />
      )}
      {entryId !== null && !member.hasPendingPunch && (
        <Button
          variant="secondary"
          label={t("crew.openEntry")}
          onPress={() => {
            onClose();
            navigation.navigate("TimeEntry", { entryId });
          }}
        />
      )}
    </ModalSheet>
  );
}
