import type { PropsWithChildren } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, ModalSheet, SheetForm } from "@/components/common";

import type { TicketOptions } from "../services/api";
import type { LineKind, TicketLine } from "../ticket";

export type LineFields<Line extends TicketLine> = Line extends unknown ? Omit<Line, "id" | "authorId"> : never;

export type LineEditorProps<Line extends TicketLine> = {
  /** Omitted for a new line. */
  line?: Line;
  /** Omitted when the phone is offline and has not cached them. */
  options?: TicketOptions;
  onSave: (fields: LineFields<Line>) => void;
  onRemove?: () => void;
  onClose: () => void;
};

type LineSheetProps<Values extends FieldValues, Output> = PropsWithChildren<{
  kind: LineKind;
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => void;
  onRemove?: () => void;
  onClose: () => void;
}>;

export function LineSheet<Values extends FieldValues, Output>({
  kind,
  onRemove,
  children,
  ...formProps
}: LineSheetProps<Values, Output>) {
  const { t } = useTranslation();

  return (
    <ModalSheet isVisible title={t(`tickets.lines.${kind}.${onRemove ? "edit" : "add"}`)} onClose={formProps.onClose}>
      <SheetForm {...formProps} confirmLabel={t(onRemove ? "common.save" : "common.add")}>
        {children}
        {onRemove && (
          <Button
            variant="dangerOutline"
            size="compact"
            icon="trash"
            label={t("tickets.lines.remove")}
            onPress={onRemove}
          />
        )}
      </SheetForm>
    </ModalSheet>
  );
}
