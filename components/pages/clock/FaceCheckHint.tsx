import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, Text } from "@/components/common";
import { theme } from "@/constants/theme";

type FaceCheckHintProps = {
  style?: StyleProp<ViewStyle>;
};

export function FaceCheckHint({ style }: FaceCheckHintProps) {
  const { t } = useTranslation();

  return (
    <View style={[styles.row, style]}>
      <Icon name="lock" size={14} color="textSecondary" allowFontScaling />
      <Text variant="caption" color="textSecondary">
        {t("clock.faceCheckHint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: theme.spacing.sm },
});
