import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ModalSheet, SheetForm, TextField } from "@/components/common";

const MAX_TEXT_LENGTH = 60;
/** A sheet dismisses the keyboard as it opens, so `autoFocus` would be too early. */
const FOCUS_DELAY_MS = 500;

const labelSchema = z.object({ text: z.string().trim().min(1).max(MAX_TEXT_LENGTH) });

type LabelSheetProps = { initialText?: string; onSubmit: (text: string) => void; onClose: () => void };

export function LabelSheet({ initialText = "", onSubmit, onClose }: LabelSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(labelSchema), defaultValues: { text: initialText } });

  useEffect(() => {
    const timer = setTimeout(() => form.setFocus("text"), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [form]);

  return (
    <ModalSheet
      isVisible
      title={t(initialText ? "photos.annotation.editText" : "photos.annotation.addText")}
      onClose={onClose}
    >
      <SheetForm form={form} confirmLabel={t("common.done")} onSubmit={({ text }) => onSubmit(text)} onClose={onClose}>
        <TextField control={form.control} name="text" label={t("photos.annotation.textLabel")} />
      </SheetForm>
    </ModalSheet>
  );
}
