import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Avatar, ChipButton, ListRow } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";

import type { CrewMember } from "../crewMembers";
import { MemberChips } from "../MemberChips";
import { describePunches, describeRefusal } from "../memberLabels";

const MIN_ROW_WIDTH = 190;

type MemberRowProps = {
  member: CrewMember;
  nowMs: number;
  onPress: () => void;
  /** Omitted for the signed-in user, who cannot record their own time. */
  onRecord?: () => void;
};

export function MemberRow({ member, nowMs, onPress, onRecord }: MemberRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const formatter = useDateFormatter();
  const refusal = describeRefusal(member, formatter);
  const hasRecordButton = refusal !== undefined && onRecord !== undefined;

  // The button is the row's sibling, because a screen reader cannot reach a button inside another.
  return (
    <View style={styles.container}>
      <View style={[styles.row, { flexBasis: MIN_ROW_WIDTH * fontScale }]}>
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={refusal ?? describePunches(member, formatter, nowMs)}
          trailing={!hasRecordButton && <MemberChips member={member} />}
          chevron="none"
          onPress={onPress}
        />
      </View>
      {hasRecordButton && (
        <ChipButton
          icon="pen"
          label={t("crew.record.shortTitle")}
          accessibilityLabel={t("crew.record.titleFor", { name: member.name })}
          onPress={onRecord}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: theme.spacing.sm,
  },
  row: { flexGrow: 1, flexShrink: 1 },
});
