import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { INITIAL_ZOOM, scaleZoom, translateZoom } from "./zoom";
import type { Size } from "../annotation/geometry";

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;

type ZoomableViewProps = PropsWithChildren<{
  size: Size;
  /** Enables panning, which would otherwise take the swipe from the pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}>;

export function ZoomableView({ size, isZoomed, onZoomChange, children }: ZoomableViewProps) {
  const zoom = useSharedValue(INITIAL_ZOOM);

  const pinchGesture = usePinchGesture({
    onActivate: () => {
      "worklet";
      scheduleOnRN(onZoomChange, true);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size));
    },
    onDeactivate: () => {
      "worklet";
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    },
  });

  const panGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      zoom.set(translateZoom(zoom.get(), { x: changeX, y: changeY }, size));
    },
  });

  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (event) => {
      "worklet";
      zoom.set(withTiming(isZoomed ? INITIAL_ZOOM : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, event, size)));
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });

  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.viewport, size]}>
        <Animated.View style={[size, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
});
