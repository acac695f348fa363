import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { IconButton } from "@/components/common";
import { theme } from "@/constants/theme";

import { clampValue } from "../annotation/geometry";
import { usePhotoQuery } from "../usePhotos";
import { FullImage } from "./FullImage";
import { ZoomableView } from "./ZoomableView";

/** A swipe turns the page if it would pass the midpoint within this time at its final speed. */
const SWIPE_PROJECTION_SECONDS = 0.2;

type PhotoPagerProps = {
  photoIds: string[];
  index: number;
  prefersOriginal: boolean;
  onIndexChange: (index: number) => void;
};

export function PhotoPager({ photoIds, index, prefersOriginal, onIndexChange }: PhotoPagerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const offsetX = useSharedValue(-index * width);
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const lastIndex = photoIds.length - 1;
  const firstMountedIndex = Math.max(index - 1, 0);

  useEffect(() => offsetX.set(withTiming(-index * width)), [index, offsetX, width]);

  const swipeGesture = usePanGesture({
    enabled: !isZoomed,
    maxPointers: 1,
    onUpdate: ({ changeX }) => {
      "worklet";
      offsetX.set(clampValue(offsetX.get() + changeX, -lastIndex * width, 0));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      "worklet";
      const step = Math.sign(Math.round((translationX + velocityX * SWIPE_PROJECTION_SECONDS) / width));
      const nextIndex = clampValue(index - step, 0, lastIndex);
      offsetX.set(withTiming(-nextIndex * width));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  function renderPagingButton(side: "left" | "right", targetIndex: number, label: string) {
    if (isZoomed || photoIds[targetIndex] === undefined) {
      return null;
    }
    return (
      <View style={[styles.pagingButton, { [side]: theme.spacing.xs }]}>
        <IconButton icon={`chevron-${side}`} color="surface" label={label} onPress={() => onIndexChange(targetIndex)} />
      </View>
    );
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.track, { left: firstMountedIndex * width }, trackStyle]}>
            {photoIds.slice(firstMountedIndex, index + 2).map((photoId) => (
              <View key={photoId} aria-hidden={photoId !== photoIds[index]}>
                <ZoomableView size={{ width, height }} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
                  <PhotoPage photoId={photoId} prefersOriginal={prefersOriginal} />
                </ZoomableView>
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {renderPagingButton("left", index - 1, t("photos.viewer.previous"))}
      {renderPagingButton("right", index + 1, t("photos.viewer.next"))}
    </View>
  );
}

type PhotoPageProps = { photoId: string; prefersOriginal: boolean };

function PhotoPage({ photoId, prefersOriginal }: PhotoPageProps) {
  const { currentData: photo } = usePhotoQuery(photoId, { skipIfListed: true });
  return photo && <FullImage photo={photo} prefersOriginal={prefersOriginal} />;
}

const styles = StyleSheet.create({
  pager: { flex: 1, justifyContent: "center", overflow: "hidden", marginHorizontal: -theme.spacing.lg },
  track: { position: "absolute", flexDirection: "row" },
  pagingButton: { position: "absolute", borderRadius: theme.radii.round, backgroundColor: theme.colors.backdrop },
});
