import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/common";
import { useDependencies } from "@/services/dependencies";
import { useLocationTracker } from "@/services/useLocationTracker";
import { type Coordinates, isAccurateFix } from "@/utils/geofence";

const FIX_TIMEOUT_MS = 15_000;

type LocationFailure = "permission" | "serviceDisabled" | "noFix";

type MyLocationButtonProps = {
  onLocate: (coordinates: Coordinates) => void;
};

export function MyLocationButton({ onLocate }: MyLocationButtonProps) {
  const { t } = useTranslation();
  const { system } = useDependencies();
  const tracker = useLocationTracker();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure>();

  async function locatePhone() {
    setFailure(undefined);
    setIsLocating(true);
    const { access, fix } = await tracker.acquireFix(FIX_TIMEOUT_MS);
    setIsLocating(false);

    if (fix !== null && isAccurateFix(fix)) {
      onLocate({ lat: fix.lat, lng: fix.lng });
    } else if (access === "disabled") {
      setFailure("serviceDisabled");
    } else {
      setFailure(access === "granted" ? "noFix" : "permission");
    }
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="location-crosshairs"
        label={t("projects.site.useMyLocation")}
        isLoading={isLocating}
        onPress={locatePhone}
      />
      {failure && <Notice tone="warning" message={t(`projects.locationFailures.${failure}`)} />}
      {failure === "permission" && (
        <Button
          variant="link"
          icon="gear"
          label={t("common.permission.settings")}
          onPress={() => system.openSettings()}
        />
      )}
    </>
  );
}
