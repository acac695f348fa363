import BottomSheet, { type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { createContext, type PropsWithChildren, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { theme } from "@/constants/theme";

import { FillColorContext } from "../Card";
import { useHardwareBack } from "../useHardwareBack";
import { useSheetRegistration } from "./SheetHost";

export type SheetVisibilityProps = {
  isVisible: boolean;
  onClose: () => void;
};

/** Lets a sheet's content turn off dismissal by backdrop press, swipe and Android's back gesture. */
export const SetDismissibleContext = createContext<((isDismissible: boolean) => void) | null>(null);

type SheetFrameProps = PropsWithChildren<{
  label?: string;
  /** Omitted for a sheet that is as tall as its content. */
  snapPoints?: string[];
  onClose: () => void;
}>;

/** Open while mounted. `children` must contain one of the bottom sheet library's scrollables. */
export function SheetFrame({ label, snapPoints, onClose, children }: SheetFrameProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isDismissible, setIsDismissible] = useState(true);
  const { isCovered } = useSheetRegistration();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const requestDismissal = () => (isDismissible ? onClose() : Keyboard.dismiss());
  useHardwareBack(requestDismissal);

  return (
    <Portal>
      <KeyboardAvoidingView
        role="dialog"
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        aria-label={label}
        onAccessibilityEscape={onClose}
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <View style={styles.fill}>
          <Pressable role="button" aria-label={t("common.dismiss")} onPress={requestDismissal} style={styles.fill} />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose={isDismissible}
            enableDynamicSizing={snapPoints === undefined}
            snapPoints={snapPoints}
            topInset={insets.top + theme.spacing.xxl}
            onClose={onClose}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
          >
            <FillColorContext value="background">
              <SetDismissibleContext value={setIsDismissible}>{children}</SetDismissibleContext>
            </FillColorContext>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

// The library's default background and handle take screen reader focus and have English-only labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { overflow: "hidden", backgroundColor: theme.colors.backdrop },
  background: {
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    backgroundColor: theme.colors.surface,
  },
  handle: {
    width: 32,
    height: 4,
    alignSelf: "center",
    marginVertical: theme.spacing.md,
    borderRadius: theme.radii.round,
    backgroundColor: theme.colors.sheetHandle,
  },
});
