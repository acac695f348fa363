import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/common";
import { theme } from "@/constants/theme";

import { clampValue } from "../annotation/geometry";
import { usePhotoQuery } from "../usePhotos";
import { FullImage } from "./FullImage";
import { ZoomableView } from "./ZoomableView";

type PhotoPagerProps = {
  photoIds: string[];
  index: number;
  prefersOriginal: boolean;
  onIndexChange: (index: number) => void;
};

export function PhotoPager({ photoIds, index, prefersOriginal, onIndexChange }: PhotoPagerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<string>>(null);
  const [initialIndex] = useState(index);
  const [height, setHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);

  function renderPagingButton(side: "left" | "right", targetIndex: number, label: string) {
    if (isZoomed || photoIds[targetIndex] === undefined) {
      return null;
    }
    return (
      <View style={[styles.pagingButton, { [side]: theme.spacing.xs }]}>
        <IconButton
          icon={`chevron-${side}`}
          color="surface"
          label={label}
          onPress={() => listRef.current?.scrollToIndex({ index: targetIndex })}
        />
      </View>
    );
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={photoIds}
        keyExtractor={(photoId) => photoId}
        getItemLayout={(_photoIds, pageIndex) => ({ index: pageIndex, length: width, offset: width * pageIndex })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          onIndexChange(clampValue(Math.round(nativeEvent.contentOffset.x / width), 0, photoIds.length - 1))
        }
        renderItem={({ item }) => (
          <ZoomableView size={{ width, height }} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
            <PhotoPage photoId={item} prefersOriginal={prefersOriginal} />
          </ZoomableView>
        )}
        style={StyleSheet.absoluteFill}
      />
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
  pager: { flex: 1, justifyContent: "center", marginHorizontal: -theme.spacing.lg },
  pagingButton: { position: "absolute", borderRadius: theme.radii.round, backgroundColor: theme.colors.backdrop },
});
