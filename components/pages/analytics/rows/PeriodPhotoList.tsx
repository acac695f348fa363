import { useTranslation } from "react-i18next";

import { PhotoGrid } from "@/components/pages/photos";
import { useCompany } from "@/services/session";
import { addCalendarDays, type CalendarDate, getDayStartMs } from "@/utils/calendar";

import { PeriodScreen } from "./PeriodScreen";
import type { Period } from "../services/api";

type PeriodPhotoListProps = Period & { startDate: CalendarDate };

export function PeriodPhotoList({ startDate, ...period }: PeriodPhotoListProps) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const formatDayStart = (date: CalendarDate) => new Date(getDayStartMs(date, timeZone)).toISOString();
  const filter = {
    projectId: period.projectId,
    from: formatDayStart(startDate),
    to: formatDayStart(addCalendarDays(startDate, period.days)),
  };

  return (
    <PeriodScreen title={t("analytics.photos.title")} period={period}>
      <PhotoGrid
        filter={filter}
        emptyState={{ icon: "camera", title: t("analytics.photos.empty"), message: t("analytics.tryOtherPeriod") }}
      />
    </PeriodScreen>
  );
}
