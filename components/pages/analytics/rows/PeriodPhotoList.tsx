import { useTranslation } from "react-i18next";

import { PhotoGrid } from "@/components/pages/photos";
import { useCompany } from "@/services/session";
import { type CalendarDate, getInstantRange } from "@/utils/calendar";

import { PeriodScreen } from "./PeriodScreen";
import type { Period } from "../services/api";

type PeriodPhotoListProps = Period & { startDate: CalendarDate };

export function PeriodPhotoList({ startDate, ...period }: PeriodPhotoListProps) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const filter = { projectId: period.projectId, ...getInstantRange(startDate, period.days, timeZone) };

  return (
    <PeriodScreen title={t("analytics.photos.title")} period={period}>
      <PhotoGrid
        filter={filter}
        emptyState={{ icon: "camera", title: t("analytics.photos.empty"), message: t("analytics.tryOtherPeriod") }}
      />
    </PeriodScreen>
  );
}
