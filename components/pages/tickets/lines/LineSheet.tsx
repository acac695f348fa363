import { type PropsWithChildren, useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, ModalSheet, SheetForm } from "@/components/common";

import type { TicketOptions } from "../services/api";
import type { LineKind, TicketLine } from "../ticket";

export type LineFields<Line extends TicketLine> = Line extends unknown ? Omit<Line, "id" | "authorId"> : never;

type SheetProps = {
  /** The form values to restore on opening. */
  input?: FieldValues;
  onInput: (input: FieldValues) => void;
  onRemove?: () => void;
  onClose: () => void;
};

export type LineEditorProps<Line extends TicketLine> = SheetProps & {
  /** Omitted for a new line. */
  line?: Line;
  /** Omitted when the phone is offline and has not cached them. */
  options?: TicketOptions;
  onSave: (fields: LineFields<Line>) => void;
};

type LineSheetProps<Values extends FieldValues, Output> = PropsWithChildren<SheetProps> & {
  kind: LineKind;
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: Output) => void;
};

export function LineSheet<Values extends FieldValues, Output>({
  kind,
  input,
  onInput,
  onRemove,
  children,
  ...formProps
}: LineSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const { form } = formProps;

  // Keeping the default values leaves the form dirty, so that an accidental touch does not close the sheet.
  const restoreInput = useEffectEvent(() => input && form.reset(input as Values, { keepDefaultValues: true }));
  const reportInput = useEffectEvent(() => onInput(form.getValues()));
  useEffect(() => {
    restoreInput();
    return form.subscribe({ formState: { values: true }, callback: () => reportInput() });
  }, [form]);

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
