import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { theme } from "@/constants/theme";
import type { Strokes } from "@/services/signature";

import { getBoundingBox } from "./strokes";

const IMAGE_HEIGHT = 96;
const PEN_WIDTH = 3;

type SignatureImageProps = { strokes: Strokes };

export function SignatureImage({ strokes }: SignatureImageProps) {
  const { t } = useTranslation();
  const { left, top, width, height } = getBoundingBox(strokes);
  const viewBox = [left - PEN_WIDTH, top - PEN_WIDTH, width + 2 * PEN_WIDTH, height + 2 * PEN_WIDTH].join(" ");
  // Each line repeats its first point, so that a dot is drawn.
  const path = strokes.map((stroke) => `M${stroke[0]}L${stroke.join(" ")}`).join("");

  return (
    <View accessible role="img" aria-label={t("tickets.signature.title")}>
      <Svg width="100%" height={IMAGE_HEIGHT} viewBox={viewBox}>
        <Path
          d={path}
          fill="none"
          stroke={theme.colors.text}
          strokeWidth={PEN_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
