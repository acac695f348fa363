import { useTranslation } from "react-i18next";

import { DetailRow, ListCard, ListRow, Notice, SectionHeading } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";

import { AlertLinks } from "./AlertLinks";
import { ALERT_APPEARANCES } from "./alertTypes";
import { DayEntries } from "./DayEntries";
import { describeAlert, describeResolution } from "./describeAlert";
import type { Alert } from "./services/api";

type AlertDetailsProps = {
  alert: Alert;
};

export function AlertDetails({ alert }: AlertDetailsProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { title, detail } = describeAlert(alert, t);
  const resolution = describeResolution(alert, t);
  const { icon, tone } = ALERT_APPEARANCES[alert.type];
  const { projectName } = alert;
  const occurredAtText = formatDateTime(alert.occurredAt);
  const createdAtText = formatDateTime(alert.createdAt);

  return (
    <>
      {resolution !== null && <Notice tone="success" title={t("alerts.resolved")} message={resolution} />}
      <ListCard>
        <ListRow icon={icon} tone={resolution === null ? tone : "neutral"} title={title} subtitle={detail} />
        {projectName !== null && !detail.includes(projectName) && (
          <DetailRow label={t("alerts.project")} value={projectName} />
        )}
        <DetailRow label={t("alerts.details.occurredAt")} value={occurredAtText} />
        {createdAtText !== occurredAtText && <DetailRow label={t("alerts.details.createdAt")} value={createdAtText} />}
      </ListCard>
      <SectionHeading title={t("alerts.details.dayEntries")} />
      <DayEntries alert={alert} />
      <AlertLinks alert={alert} />
    </>
  );
}
