import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListRow, Spinner } from "@/components/common";
import type { Project } from "@/services/api/types";
import { useDependencies } from "@/services/dependencies";
import type { LocationTracker } from "@/services/locationTracker";
import { formatDistance } from "@/utils/format";

import { describeRefusal, REFUSAL_TYPES } from "../refusals";
import { evaluateSiteCheck, type FixFields } from "./siteCheck";

type LocationStatusRowProps = {
  tracker: LocationTracker;
  project: Project;
};

/** Shows, before the tap, whether a clock-in at `project` would pass the geofence. */
export function LocationStatusRow({ tracker, project }: LocationStatusRowProps) {
  const { t } = useTranslation();
  const { system } = useDependencies();
  const location = useSyncExternalStore(tracker.addListener, tracker.getState);
  const { fix, refusal } = evaluateSiteCheck(location, project);

  function describeAccuracy({ accuracyM }: FixFields): string {
    return t("clock.location.accuracy", { accuracy: formatDistance(accuracyM) });
  }

  if (location.access === "undetermined") {
    return (
      <ListRow
        icon="location-dot"
        tone="neutral"
        title={t("clock.location.notChecked")}
        subtitle={t("clock.location.checkedOnPunch")}
      />
    );
  }
  if (refusal === undefined) {
    const checkMark = <Icon name="circle-check" size={20} color="success" />;
    return (
      <ListRow
        icon="location-dot"
        tone="success"
        title={t("clock.location.onSite")}
        subtitle={describeAccuracy(fix)}
        trailing={checkMark}
        isTrailingStacked={false}
      />
    );
  }

  const { icon, remedy } = REFUSAL_TYPES[refusal.reason];
  const { title } = describeRefusal(refusal);
  const spinner = <Spinner color="textSecondary" />;
  switch (refusal.reason) {
    case "no_fix":
      return (
        <ListRow
          icon={icon}
          tone="neutral"
          title={t("clock.location.searching")}
          subtitle={t("clock.location.searchingHint")}
          trailing={spinner}
          isTrailingStacked={false}
        />
      );
    case "low_accuracy":
      return (
        <ListRow
          icon={icon}
          tone="warning"
          title={title}
          subtitle={describeAccuracy(refusal.fix)}
          trailing={spinner}
          isTrailingStacked={false}
        />
      );
    case "outside_fence": {
      const subtitle = t("clock.location.distance", { distance: formatDistance(refusal.distanceM) });
      return <ListRow icon={icon} tone="warning" title={t("clock.location.offSite")} subtitle={subtitle} />;
    }
    default:
      return (
        <ListRow
          icon={icon}
          tone="danger"
          title={t("clock.location.unavailable")}
          subtitle={t(`clock.location.${refusal.reason}`)}
          onPress={remedy === "settings" ? system.openSettings : undefined}
        />
      );
  }
}
