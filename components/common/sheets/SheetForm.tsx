import { type PropsWithChildren, useContext, useEffect } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { type FormSubmissionOptions, useFormSubmission } from "../fields/useFormSubmission";
import { Notice } from "../Notice";
import { SetDismissibleContext } from "./SheetFrame";

export type SheetFormLabels = {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type SheetFormProps<Values extends FieldValues, Output> = PropsWithChildren<SheetFormLabels> &
  Omit<FormSubmissionOptions<Values, Output, unknown>, "onSuccess"> & {
    onClose: () => void;
  };

/** The content of a `ModalSheet` that submits a form: its fields, the submission error and the two buttons. */
export function SheetForm<Values extends FieldValues, Output>({
  form,
  onSubmit,
  onClose,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  children,
}: SheetFormProps<Values, Output>) {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission({ form, onSubmit, onSuccess: () => onClose() });
  const { isDirty } = useFormState({ control: form.control });
  const setDismissible = useContext(SetDismissibleContext);

  // An accidental touch must neither discard input nor hide the result of a request.
  useEffect(() => {
    setDismissible?.(!isDirty && !isSubmitting);
    return () => setDismissible?.(true);
  }, [isDirty, isSubmitting, setDismissible]);

  return (
    <>
      {children}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <Button label={cancelLabel ?? t("common.cancel")} variant="secondary" disabled={isSubmitting} onPress={onClose} />
    </>
  );
}
