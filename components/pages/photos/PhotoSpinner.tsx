import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spinner } from "@/components/common";

/** Centered over its parent, which must be dark. */
export function PhotoSpinner() {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Spinner size="large" color="surface" />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "center" },
});
