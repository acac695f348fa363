import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { theme } from "@/constants/theme";
import { formatCoordinates, formatDistance } from "@/utils/format";
import type { Coordinates } from "@/utils/geofence";

import { Icon } from "./Icon";
import { StatusChip } from "./StatusChip";

export const GEOFENCE_DIAGRAM_RADIUS = 84;
const PIN_SIZE = 32;

type GeofenceDiagramProps = PropsWithChildren<{
  pin: Coordinates | null;
  radiusM: number;
}>;

/** Shows a geofence without map tiles. `children` are drawn behind it. */
export function GeofenceDiagram({ pin, radiusM, children }: GeofenceDiagramProps) {
  const { t } = useTranslation();
  const radius = formatDistance(radiusM);
  const label = pin ? t("projects.map.label", { radius }) : t("projects.map.noPin");

  return (
    <View accessible role="img" aria-label={label} style={styles.diagram}>
      {children}
      {pin ? (
        <>
          <View style={styles.circle}>
            <View style={styles.pin}>
              <Icon name="location-dot" size={PIN_SIZE} color="danger" />
            </View>
            <View style={styles.radiusLabel}>
              <StatusChip label={radius} tone="primary" />
            </View>
          </View>
          <View style={styles.coordinates}>
            <StatusChip label={formatCoordinates(pin)} tone="neutral" />
          </View>
        </>
      ) : (
        <View>
          <StatusChip label={label} icon="location-dot" tone="primary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    height: theme.heights.map,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.neutralTint,
  },
  circle: {
    width: 2 * GEOFENCE_DIAGRAM_RADIUS,
    height: 2 * GEOFENCE_DIAGRAM_RADIUS,
    alignItems: "center",
    borderRadius: theme.radii.round,
    borderWidth: 2,
    borderColor: theme.colors.primary,
    backgroundColor: theme.colors.geofence,
  },
  pin: { flex: 1, justifyContent: "flex-end" },
  radiusLabel: { flex: 1, justifyContent: "center" },
  coordinates: { position: "absolute", left: theme.spacing.xs, bottom: theme.spacing.xs },
});
