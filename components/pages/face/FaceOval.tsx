import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { theme } from "@/constants/theme";

const WIDTH = 300;
const HEIGHT = 372;
const RING_WIDTH = 8;
const PREVIEW_INSET = 14;
const MIN_HEIGHT = 240;
/** The height of the header and the instructions, at 100% text size. */
const RESERVED_HEIGHT = 400;

/** Returns an ellipse that starts at the top and runs clockwise, `inset` inside the view box. */
function createEllipsePath(inset: number): string {
  const arc = `A ${WIDTH / 2 - inset} ${HEIGHT / 2 - inset} 0 0 1 ${WIDTH / 2}`;
  return `M ${WIDTH / 2} ${inset} ${arc} ${HEIGHT - inset} ${arc} ${inset}`;
}

const RING_PATH = createEllipsePath(RING_WIDTH / 2);
// The root-mean-square approximation of the perimeter is slightly long, so a full ring has no gap.
const RING_LENGTH = (Math.PI * Math.hypot(WIDTH - RING_WIDTH, HEIGHT - RING_WIDTH)) / Math.SQRT2;
// A native camera view cannot be clipped to an ellipse, so its corners are painted over.
const MASK_PATH = `M -1 -1 H ${WIDTH + 1} V ${HEIGHT + 1} H -1 Z ${createEllipsePath(PREVIEW_INSET)} Z`;

type FaceOvalProps = PropsWithChildren<{
  /** The filled part of the ring, from 0 to 1. */
  progress: number;
}>;

export function FaceOval({ progress, children }: FaceOvalProps) {
  const window = useWindowDimensions();
  const height = Math.min(HEIGHT, Math.max(MIN_HEIGHT, window.height - RESERVED_HEIGHT * window.fontScale));

  return (
    <View aria-hidden style={[styles.oval, { width: (height * WIDTH) / HEIGHT }]}>
      <View style={styles.preview}>{children}</View>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
        <Path d={MASK_PATH} fill={theme.colors.surface} fillRule="evenodd" />
        <Path d={RING_PATH} fill="none" stroke={theme.colors.divider} strokeWidth={RING_WIDTH} />
        {progress > 0 && (
          <Path
            d={RING_PATH}
            fill="none"
            stroke={theme.colors.success}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  oval: { alignSelf: "center", maxWidth: "100%", aspectRatio: WIDTH / HEIGHT, marginVertical: theme.spacing.md },
  preview: { flex: 1, justifyContent: "center", margin: theme.spacing.xs, backgroundColor: theme.colors.primaryTint },
});
