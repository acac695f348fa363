import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { theme } from "@/constants/theme";

import { Text } from "../Text";
import { SheetFrame, type SheetVisibilityProps } from "./SheetFrame";

export type ModalSheetProps = PropsWithChildren<SheetVisibilityProps> & {
  illustration?: ReactNode;
  title?: string;
  message?: string;
};

export function ModalSheet({ isVisible, onClose, illustration, title, message, children }: ModalSheetProps) {
  const insets = useSafeAreaInsets();

  if (!isVisible) {
    return null;
  }
  return (
    <SheetFrame label={title} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: insets.bottom + theme.spacing.lg }]}>
          {illustration}
          {title !== undefined && (
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
});
