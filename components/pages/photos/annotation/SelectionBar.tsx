import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Text } from "@/components/common";
import { theme } from "@/constants/theme";

import type { ShapeEditor } from "./useShapeEditor";

type SelectionBarProps = { editor: ShapeEditor; onEditText: () => void };

/** Its height is fixed, so that a selection does not resize the canvas. */
export function SelectionBar({ editor, onEditText }: SelectionBarProps) {
  const { t } = useTranslation();
  const { selectedShape, tool } = editor;
  const toolHint = t(tool === "text" ? "photos.annotation.hints.text" : "photos.annotation.hints.draw");

  return (
    <View style={styles.bar}>
      <Text
        variant="caption"
        color="onPrimarySecondary"
        align={selectedShape ? "left" : "center"}
        maxFontSizeMultiplier={1.25}
        style={styles.hint}
      >
        {selectedShape ? t("photos.annotation.hints.move") : toolHint}
      </Text>
      {selectedShape?.type === "text" && (
        <IconButton icon="pen-to-square" color="surface" label={t("photos.annotation.editText")} onPress={onEditText} />
      )}
      {selectedShape && (
        <IconButton
          icon="trash"
          color="surface"
          label={t("photos.annotation.deleteShape")}
          onPress={editor.deleteSelectedShape}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: theme.heights.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -theme.spacing.sm,
  },
  hint: { flex: 1 },
});
