import { useRef, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Polyline } from "react-native-svg";

import { theme } from "@/constants/theme";
import type { SignaturePadProps, Strokes } from "@/services/signature";

function getPoint({ nativeEvent }: GestureResponderEvent): number[] {
  return [Math.round(nativeEvent.locationX), Math.round(nativeEvent.locationY)];
}

/** Draws with a mouse or a finger, without the web view that the real pad needs. */
export function FakeSignaturePad({ onChange }: SignaturePadProps) {
  // Several events can arrive between two renders.
  const strokesRef = useRef<Strokes>([]);
  const [renderedStrokes, setRenderedStrokes] = useState<Strokes>([]);

  function setStrokes(strokes: Strokes) {
    strokesRef.current = strokes;
    setRenderedStrokes(strokes);
  }

  function extendStroke(event: GestureResponderEvent) {
    setStrokes([...strokesRef.current.slice(0, -1), [...(strokesRef.current.at(-1) ?? []), getPoint(event)]]);
  }

  return (
    <View
      testID="signature-pad"
      style={styles.pad}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => setStrokes([...strokesRef.current, [getPoint(event), getPoint(event)]])}
      onResponderMove={extendStroke}
      onResponderRelease={() => onChange(strokesRef.current)}
    >
      <Svg width="100%" height="100%" style={styles.drawing}>
        {renderedStrokes.map((stroke, index) => (
          <Polyline
            key={index}
            points={stroke.join(" ")}
            fill="none"
            stroke={theme.colors.text}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1 },
  drawing: { position: "absolute", pointerEvents: "none" },
});
