import { useIsFocused, useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { IconButton, type IconButtonProps, SetHeaderHeightContext, Text } from "@/components/common";
import { theme } from "@/constants/theme";

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  headerAction?: IconButtonProps;
  backIcon?: "arrow-left" | "xmark";
  /** Replaces the navigator's back action, for a screen that is shown in a modal. */
  onBack?: () => void;
};

export function ScreenHeader({
  title,
  subtitle,
  headerAction,
  backIcon = "arrow-left",
  onBack,
  isDark,
}: ScreenHeaderProps & { isDark: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const hasPreviousScreen = useNavigationState((state) => state.type === "stack" && state.routes[0]?.key !== route.key);
  const iconColor = isDark ? "surface" : "primary";
  const openPicker = headerAction?.icon === "chevron-down" ? headerAction.onPress : undefined;
  const isFocused = useIsFocused();
  const [height, setHeight] = useState<number>(theme.heights.button);
  const setHeaderHeight = useContext(SetHeaderHeightContext);

  useEffect(() => {
    if (isFocused) {
      setHeaderHeight?.(height);
    }
  }, [isFocused, height, setHeaderHeight]);

  return (
    <View style={styles.header} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View style={styles.buttonSlot}>
        {(hasPreviousScreen || onBack) && (
          <IconButton
            icon={backIcon}
            color={iconColor}
            label={backIcon === "xmark" ? t("common.close") : t("common.back")}
            onPress={onBack ?? navigation.goBack}
          />
        )}
      </View>
      {/* The titles extend the touch target of a picker; screen readers use its button. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openPicker} style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          color={isDark ? "surface" : "text"}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={theme.maxPinnedFontScale}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color={isDark ? "onPrimarySecondary" : "textSecondary"}
            align="center"
            numberOfLines={3}
            maxFontSizeMultiplier={theme.maxPinnedFontScale}
          >
            {subtitle}
          </Text>
        )}
      </Pressable>
      <View style={styles.buttonSlot}>{headerAction && <IconButton color={iconColor} {...headerAction} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", minHeight: theme.heights.button, padding: theme.spacing.sm },
  buttonSlot: { width: theme.heights.touchTarget },
  titles: { flex: 1 },
});
