import { type Control, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldFrame, ListCard } from "@/components/common";
import { joinLabels } from "@/utils/labels";

import { ItemRow } from "../ItemRow";
import { formatItemTitle, formatSpacing, splitFastener } from "../labels";
import { parseSpacing } from "../spacing";
import { getItemResult, type ReportValues } from "./reportValues";

type CollapsedItemProps = {
  control: Control<ReportValues>;
  index: number;
  onPress: () => void;
};

export function CollapsedItem({ control, index, onPress }: CollapsedItemProps) {
  const { t } = useTranslation();
  const item = useWatch({ control, name: `items.${index}` });
  const errors = useFormState({ control }).errors.items?.[index];
  const hasSpacingError = Boolean(errors?.specSpacingIn ?? errors?.observedSpacingIn);
  const error = hasSpacingError ? t("nailReports.errors.itemSpacing") : (errors?.fastener ?? errors?.photoIds)?.message;
  const spacing = formatSpacing(parseSpacing(item.observedSpacingIn));
  const measurement = spacing ? t("nailReports.editor.spacingApart", { spacing }) : t("nailReports.notMeasured");

  return (
    <FieldFrame error={error}>
      <ListCard>
        <ItemRow
          title={formatItemTitle(item, index)}
          subtitle={joinLabels(splitFastener(item.fastener).name, measurement)}
          result={getItemResult(item)}
          onPress={onPress}
        />
      </ListCard>
    </FieldFrame>
  );
}
