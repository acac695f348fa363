import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/common";
import { theme } from "@/constants/theme";

import type { ShapeEditor } from "./useShapeEditor";

const SHAPE_COLORS = ["red", "yellow", "blue", "white"] as const;
const TOOLS = [
  { type: "pen", icon: "pen" },
  { type: "arrow", icon: "arrow-right-long" },
  { type: "rectangle", icon: "vector-square" },
  { type: "text", icon: "font" },
] as const;

type AnnotationToolbarProps = { editor: ShapeEditor };

export function AnnotationToolbar({ editor }: AnnotationToolbarProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" style={styles.row}>
        {SHAPE_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === editor.color}
            aria-label={t(`photos.annotation.colors.${color}`)}
            onPress={() => editor.selectColor(color)}
            style={[styles.color, color === editor.color && styles.selectedColor]}
          >
            <View style={[styles.swatch, { backgroundColor: theme.annotationColors[color] }]} />
          </Touchable>
        ))}
      </View>
      <View role="radiogroup" style={styles.row}>
        {TOOLS.map(({ type, icon }) => {
          const isSelected = type === editor.tool;
          const contentColor = isSelected ? "primary" : "surface";
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isSelected}
              onPress={() => editor.selectTool(type)}
              style={[styles.tool, isSelected && styles.selectedTool]}
            >
              <Icon name={icon} color={contentColor} />
              <Text variant="captionMedium" color={contentColor} maxFontSizeMultiplier={1.3}>
                {t(`photos.annotation.tools.${type}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: theme.spacing.sm },
  row: { flexDirection: "row", justifyContent: "center", gap: theme.spacing.sm },
  color: { padding: 3, borderWidth: 3, borderColor: theme.colors.transparent, borderRadius: theme.radii.round },
  selectedColor: { borderColor: theme.colors.surface },
  swatch: { width: 44, height: 44, borderRadius: theme.radii.round },
  tool: {
    flex: 1,
    minHeight: theme.heights.button,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.xs,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.darkSurface,
  },
  selectedTool: { backgroundColor: theme.colors.surface },
});
