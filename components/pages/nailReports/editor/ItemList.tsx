import { useContext, useEffect, useEffectEvent, useRef, useState } from "react";
import { useFieldArray, type UseFormReturn, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewInstance } from "react-native";

import { Button, ConfirmationSheet, ScrollToViewContext, SectionHeading } from "@/components/common";
import { theme } from "@/constants/theme";

import { MAX_ITEM_COUNT } from "../limits";
import { CollapsedItem } from "./CollapsedItem";
import { ItemFields } from "./ItemFields";
import type { ReportValues } from "./reportValues";
import { usePresets } from "./usePresets";

type ItemListProps = {
  form: UseFormReturn<ReportValues>;
};

/** One item is expanded for editing, and the others are summary rows. */
export function ItemList({ form }: ItemListProps) {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "items" });
  const { errors, submitCount } = useFormState({ control });
  const { createItem } = usePresets(useWatch({ control, name: "projectId" }));
  const [expandedIndex, setExpandedIndex] = useState(Math.max(fields.length - 1, 0));
  const [handledSubmitCount, setHandledSubmitCount] = useState(submitCount);
  const [isRemoving, setIsRemoving] = useState(false);
  const scrollToView = useContext(ScrollToViewContext);
  const expandedViewRef = useRef<ViewInstance>(null);
  const isScrollPendingRef = useRef(false);

  if (submitCount !== handledSubmitCount) {
    setHandledSubmitCount(submitCount);
    const firstInvalidIndex = fields.findIndex((_field, index) => errors.items?.[index] !== undefined);
    setExpandedIndex(firstInvalidIndex === -1 ? expandedIndex : firstInvalidIndex);
  }

  function expandItem(index: number) {
    isScrollPendingRef.current = true;
    setExpandedIndex(index);
  }

  function scrollToExpandedItem() {
    if (isScrollPendingRef.current && expandedViewRef.current) {
      isScrollPendingRef.current = false;
      scrollToView?.(expandedViewRef.current);
    }
  }

  function addItem() {
    append(createItem(form.getValues("items").at(-1)), { shouldFocus: false });
    expandItem(fields.length);
  }

  function removeItem() {
    remove(expandedIndex);
    expandItem(Math.max(expandedIndex - 1, 0));
  }

  // A report that starts with no project has no item, because the presets belong to the project.
  const addFirstItem = useEffectEvent(() => {
    if (form.getValues("items").length === 0) {
      append(createItem(), { shouldFocus: false });
    }
  });
  useEffect(() => addFirstItem(), []);

  const removeAction = { label: t("nailReports.editor.removal.action"), onPress: () => setIsRemoving(true) };

  return (
    <>
      {fields.map(({ itemId }, index) =>
        index === expandedIndex ? (
          <View key={itemId} ref={expandedViewRef} onLayout={scrollToExpandedItem} style={styles.expandedItem}>
            <SectionHeading
              title={t("nailReports.editor.itemTitle", { number: index + 1 })}
              action={fields.length > 1 ? removeAction : undefined}
            />
            <ItemFields form={form} index={index} />
          </View>
        ) : (
          <CollapsedItem key={itemId} control={control} index={index} onPress={() => expandItem(index)} />
        ),
      )}
      {fields.length < MAX_ITEM_COUNT && (
        <Button variant="tonal" icon="plus" label={t("nailReports.editor.addItem")} onPress={addItem} />
      )}
      <ConfirmationSheet
        isVisible={isRemoving}
        isDestructive
        title={t("nailReports.editor.removal.title")}
        message={t("nailReports.editor.photosRemain")}
        confirmLabel={t("nailReports.editor.removal.confirm")}
        onConfirm={removeItem}
        onClose={() => setIsRemoving(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  expandedItem: { gap: theme.spacing.md },
});
