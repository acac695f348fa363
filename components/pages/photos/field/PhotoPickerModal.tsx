import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, FillColorContext, Text } from "@/components/common";
import { BottomPaddingContext } from "@/components/layout";
import { theme } from "@/constants/theme";

import { PhotoGrid } from "../grid/PhotoGrid";

type PhotoPickerModalProps = {
  projectId: string;
  photoIds: string[];
  maxCount: number;
  onToggle: (photoId: string) => void;
  onClose: () => void;
};

export function PhotoPickerModal({ projectId, photoIds, maxCount, onToggle, onClose }: PhotoPickerModalProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View
        style={[
          styles.modal,
          { paddingTop: insets.top + theme.spacing.md, paddingBottom: insets.bottom + theme.spacing.md },
        ]}
      >
        <View>
          <Text role="heading" variant="heading" align="center">
            {t("photos.field.link")}
          </Text>
          <Text aria-live="polite" variant="caption" color="textSecondary" align="center">
            {t("photos.field.selection", { selectedCount: photoIds.length, maxCount })}
          </Text>
        </View>
        <FillColorContext value="surface">
          <BottomPaddingContext value={0}>
            <PhotoGrid filter={{ projectId }} selection={{ photoIds, onToggle }} />
          </BottomPaddingContext>
        </FillColorContext>
        <Button label={t("common.done")} onPress={onClose} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {
    flex: 1,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.background,
  },
});
