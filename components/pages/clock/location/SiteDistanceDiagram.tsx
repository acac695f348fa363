import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Text } from "react-native-svg";

import { theme } from "@/constants/theme";
import { formatDistance } from "@/utils/format";

const WIDTH = 320;
const HEIGHT = 150;
const CENTER_Y = HEIGHT / 2;
const FENCE_RADIUS = 60;
const SITE_X = 84;
const WORKER_X = 264;

type SiteDistanceDiagramProps = {
  distanceM: number;
};

/** Not to scale. Hidden from screen readers, because the text beneath it states the same facts. */
export function SiteDistanceDiagram({ distanceM }: SiteDistanceDiagramProps) {
  const { t } = useTranslation();
  const { colors, typography } = theme;

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle
          cx={SITE_X}
          cy={CENTER_Y}
          r={FENCE_RADIUS}
          fill={colors.successTint}
          stroke={colors.success}
          strokeWidth={2}
        />
        <Line
          x1={SITE_X}
          y1={CENTER_Y}
          x2={WORKER_X}
          y2={CENTER_Y}
          stroke={colors.textSecondary}
          strokeWidth={2}
          strokeDasharray="5 5"
        />
        <Circle cx={SITE_X} cy={CENTER_Y} r={7} fill={colors.success} />
        <Circle cx={WORKER_X} cy={CENTER_Y} r={20} fill={colors.dangerTint} />
        <Circle cx={WORKER_X} cy={CENTER_Y} r={8} fill={colors.danger} />
        <G
          fontFamily={typography.captionMedium.fontFamily}
          fontSize={typography.captionMedium.fontSize}
          textAnchor="middle"
        >
          <Text x={SITE_X} y={CENTER_Y + 28} fill={colors.success}>
            {t("clock.diagram.site")}
          </Text>
          <Text x={(SITE_X + FENCE_RADIUS + WORKER_X - 20) / 2} y={CENTER_Y - 12} fill={colors.text}>
            {formatDistance(distanceM)}
          </Text>
          <Text x={WORKER_X} y={CENTER_Y + 38} fill={colors.danger}>
            {t("clock.diagram.you")}
          </Text>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: theme.radii.card, backgroundColor: theme.colors.background },
});
