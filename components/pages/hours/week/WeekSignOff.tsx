import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmationSheet, Notice, Text } from "@/components/common";
import { useCurrentUser } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";
import { type CalendarDate, getWeekEnd } from "@/utils/calendar";
import { formatDuration } from "@/utils/format";

import type { LocalEntry } from "../localEntries";
import { useGetSignedOffAtQuery, useSignOffWeekMutation } from "../services/api";

type WeekSignOffProps = {
  weekStart: CalendarDate;
  /** The week's counted entries. */
  entries: readonly LocalEntry[];
  workedMinutes: number;
};

export function WeekSignOff({ weekStart, entries, workedMinutes }: WeekSignOffProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatShortDate } = useDateFormatter();
  const { currentData: signedOffAt, isFetching } = useGetSignedOffAtQuery({ userId: useCurrentUser().id, weekStart });
  const [signOffWeek] = useSignOffWeekMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const blocker = findSignOffBlocker(entries);

  if (blocker) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t(`hours.signOff.${blocker}`)}
      </Text>
    );
  }
  if (signedOffAt) {
    return <Notice tone="success" message={t("hours.signOff.done", { date: formatShortDate(signedOffAt) })} />;
  }
  return (
    <>
      <Button
        label={t("hours.signOff.button")}
        icon="check"
        isLoading={isFetching}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t("hours.signOff.title", { duration: formatDuration(workedMinutes) })}
        message={t("hours.signOff.message", { week: formatDateRange(weekStart, getWeekEnd(weekStart)) })}
        confirmLabel={t("hours.signOff.confirm")}
        onConfirm={() => signOffWeek(weekStart).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** A sign-off must cover the same hours on the server as on the screen. */
function findSignOffBlocker(entries: readonly LocalEntry[]): "openEntry" | "pendingPunch" | undefined {
  if (entries.some(({ outAt }) => outAt === null)) {
    return "openEntry";
  }
  return entries.some(({ syncState }) => syncState === "pending") ? "pendingPunch" : undefined;
}
