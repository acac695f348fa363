import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar, ListRow, StatusChip, Text } from "@/components/common";
import { listOvertimeLabels } from "@/components/pages/hours";
import { formatDuration } from "@/utils/format";

import type { Timesheet } from "../services/api";

const STATUS_TONES = { toReview: "warning", toApprove: "primary", onClock: "success", approved: "success" } as const;

/** Returns the one status that matters most to the reviewer, with its number of entries. */
function getStatus(timesheet: Timesheet): [keyof typeof STATUS_TONES, number] {
  const { entryCount, flaggedEntryCount, openEntryCount, approvedEntryCount } = timesheet;
  const unapprovedCount = entryCount - openEntryCount - approvedEntryCount;
  if (flaggedEntryCount > 0) return ["toReview", flaggedEntryCount];
  if (unapprovedCount > 0) return ["toApprove", unapprovedCount];
  return openEntryCount > 0 ? ["onClock", openEntryCount] : ["approved", approvedEntryCount];
}

type TimesheetRowProps = {
  timesheet: Timesheet;
};

export function TimesheetRow({ timesheet }: TimesheetRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, userName, trade, weekStart, workedMinutes } = timesheet;
  const hasEntries = timesheet.entryCount > 0;
  const [status, number] = getStatus(timesheet);

  const details = [
    ...listOvertimeLabels(timesheet),
    timesheet.signedOffAt !== null && t("timesheets.week.signedOff"),
  ].filter(Boolean);

  return (
    <ListRow
      leading={<Avatar name={userName} />}
      title={userName}
      subtitle={details.join("\n") || trade}
      trailing={
        <>
          <Text variant="bodyBold" color={hasEntries ? "text" : "textSecondary"}>
            {formatDuration(workedMinutes)}
          </Text>
          {hasEntries && (
            <StatusChip label={t(`timesheets.statuses.${status}`, { number })} tone={STATUS_TONES[status]} />
          )}
        </>
      }
      chevron="none"
      onPress={() => navigation.navigate("PersonTimesheet", { userId, userName, date: weekStart })}
    />
  );
}
