import { useTranslation } from "react-i18next";

import { DetailRow, ListCard, SectionHeading } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";
import { formatCoordinates, formatDistance, formatFaceScore } from "@/utils/format";

import type { PunchEvidence } from "./punchEvidence";

type PunchSectionProps = {
  type: "clock_in" | "clock_out";
  punches: readonly PunchEvidence[];
};

/** Shows what the phone measured at the last punch of `type`. An edit changes the entry's times, never this record. */
export function PunchSection({ type, punches }: PunchSectionProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const punch = punches.findLast((candidate) => candidate.type === type);

  if (punch === undefined) {
    return null;
  }
  const {
    method = "own_phone",
    lat = null,
    lng = null,
    accuracyM = null,
    distanceM = null,
    radiusM = null,
    faceScore = null,
    reason = "",
  } = punch;
  const isFixExpected = method === "own_phone" || method === "crew_mode";

  return (
    <>
      <SectionHeading title={t(`hours.fields.${type}`)} />
      <ListCard>
        <DetailRow label={t("hours.punch.time")} value={formatDateTime(punch.punchedAt)} />
        {method !== "own_phone" && (
          <DetailRow
            label={t("hours.punch.method")}
            value={t(`hours.punch.methods.${method}`, { name: punch.recordedByName })}
          />
        )}
        {reason !== "" && <DetailRow label={t("common.reason")} value={reason} />}
        {lat !== null && lng !== null && (
          <DetailRow label={t("hours.punch.position")} value={formatCoordinates({ lat, lng })} />
        )}
        {lat === null && isFixExpected && (
          <DetailRow label={t("hours.punch.position")} value={t("hours.punch.noPosition")} />
        )}
        {accuracyM !== null && <DetailRow label={t("hours.punch.accuracy")} value={formatDistance(accuracyM)} />}
        {distanceM !== null && radiusM !== null && (
          <DetailRow
            label={t("hours.punch.distance")}
            value={t("hours.punch.distanceValue", {
              distance: formatDistance(distanceM),
              radius: formatDistance(radiusM),
            })}
          />
        )}
        {faceScore !== null && <DetailRow label={t("hours.punch.faceScore")} value={formatFaceScore(faceScore)} />}
        {punch.isOffline && punch.receivedAt !== undefined && (
          <DetailRow label={t("hours.punch.receivedAt")} value={formatDateTime(punch.receivedAt)} />
        )}
      </ListCard>
    </>
  );
}
