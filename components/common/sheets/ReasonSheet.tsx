import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ModalSheet, type ModalSheetProps } from "./ModalSheet";
import { SheetForm, type SheetFormLabels } from "./SheetForm";
import { TextField } from "../fields/TextField";

const MAX_REASON_LENGTH = 1000;

export const reasonTextSchema = z.string().trim().min(1).max(MAX_REASON_LENGTH);
const reasonSchema = z.object({ reason: reasonTextSchema });

type ReasonSheetProps = ModalSheetProps &
  SheetFormLabels & {
    label?: string;
    /** The sheet closes when the returned promise resolves, and keeps the text when it rejects. */
    onConfirm: (reason: string) => unknown;
  };

export function ReasonSheet({ isVisible, title, message, ...formProps }: ReasonSheetProps) {
  return (
    <ModalSheet isVisible={isVisible} onClose={formProps.onClose} title={title} message={message}>
      <ReasonForm {...formProps} />
    </ModalSheet>
  );
}

function ReasonForm({ label, onConfirm, children, ...formProps }: Omit<ReasonSheetProps, "isVisible">) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: "" } });

  return (
    <SheetForm {...formProps} form={form} onSubmit={({ reason }) => onConfirm(reason)}>
      {children}
      <TextField control={form.control} name="reason" label={label ?? t("common.reason")} multiline />
    </SheetForm>
  );
}
