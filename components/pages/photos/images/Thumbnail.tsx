import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/common";
import { theme } from "@/constants/theme";

import { JpegImage } from "./JpegImage";
import type { PhotoFile } from "./photoFiles";
import { useImageQuery } from "./useImageQuery";

type ThumbnailProps = { file: PhotoFile | null; style?: StyleProp<ViewStyle> };

export function Thumbnail({ file, style }: ThumbnailProps) {
  const { currentData: base64, isFetching } = useImageQuery(file);

  return (
    <View style={[styles.frame, style]}>
      {base64 !== undefined && <JpegImage base64={base64} contentFit="cover" />}
      {base64 === undefined && !isFetching && <Icon name="image" size={24} color="inputBorder" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.divider,
  },
});
