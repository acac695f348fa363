import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/common";
import { PendingQueryScreen, QueryContent, ScreenContainer, SyncBanner } from "@/components/layout";
import { isAccessDenied } from "@/services/api/errors";
import { useCompany, useCurrentUser } from "@/services/session";
import { toCalendarDate } from "@/utils/calendar";

import { CorrectionList } from "./corrections/CorrectionList";
import { BreakSection } from "./detail/BreakSection";
import { EntrySummary } from "./detail/EntrySummary";
import { FlagList } from "./detail/FlagList";
import { HistorySection } from "./detail/HistorySection";
import { PunchSection } from "./detail/PunchSection";
import { useEntryDetail } from "./detail/useEntryDetail";
import type { TimeEntryDetail } from "./services/api";

type EntryDetailProps = {
  entryId: string;
  /** Replaces the worker's "Report a problem" button, unless it returns null. */
  renderFooter?: (detail: TimeEntryDetail) => ReactNode;
};

export function EntryDetail({ entryId, renderFooter }: EntryDetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { timeZone } = useCompany();
  const { query, serverEntry, entry, punches, corrections } = useEntryDetail(entryId);

  if (entry === undefined || isAccessDenied(query.error)) {
    return <PendingQueryScreen title={t("hours.entryTitle")} query={query} />;
  }

  const isOwnEntry = serverEntry === undefined || serverEntry.userId === user.id;
  const reportButton = isOwnEntry && (
    <Button
      variant="secondary"
      icon="flag"
      label={t("hours.report.title")}
      onPress={() =>
        navigation.navigate("ReportProblem", { entryId: serverEntry?.id, date: toCalendarDate(entry.inAt, timeZone) })
      }
    />
  );
  const punchSections = (
    <>
      <PunchSection type="clock_in" punches={punches} />
      <BreakSection breaks={entry.breaks} />
      <PunchSection type="clock_out" punches={punches} />
    </>
  );

  return (
    <ScreenContainer
      title={t("hours.entryTitle")}
      subtitle={isOwnEntry ? undefined : serverEntry.userName}
      banner={entry.syncState === "pending" && <SyncBanner />}
      footer={(query.currentData && renderFooter?.(query.currentData)) ?? reportButton}
      onRefresh={serverEntry && query.refetch}
    >
      {entry.hasRejectedPunch && (
        <Notice
          tone="danger"
          title={t("hours.rejected.title")}
          message={t("hours.rejected.message")}
          onPress={() => navigation.navigate("SyncQueue")}
        />
      )}
      <EntrySummary entry={entry} />
      <FlagList flags={entry.flags} />
      <CorrectionList requests={corrections} />
      {serverEntry === undefined ? (
        punchSections
      ) : (
        <QueryContent query={query}>
          {({ revisions }) => (
            <>
              <HistorySection revisions={revisions} />
              {punchSections}
            </>
          )}
        </QueryContent>
      )}
    </ScreenContainer>
  );
}
