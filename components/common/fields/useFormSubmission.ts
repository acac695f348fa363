import { useRef, useState } from "react";
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { toApiError } from "@/services/api/errors";
import { useDependencies } from "@/services/dependencies";
import { getErrorCodeMessage } from "@/services/i18n";

export type FormSubmissionOptions<Values extends FieldValues, Output, Result> = {
  form: UseFormReturn<Values, unknown, Output>;
  /** Throws or rejects on failure. */
  onSubmit: (values: Output) => Promise<Result> | Result;
  onSuccess?: (result: Result) => void;
};

/** Validates and submits `form`. A server error goes to its field when the form has one, else to `errorMessage`. */
export function useFormSubmission<Values extends FieldValues, Output, Result>({
  form,
  onSubmit,
  onSuccess,
}: FormSubmissionOptions<Values, Output, Result>) {
  const { crashReporter } = useDependencies();
  const { isSubmitting } = useFormState({ control: form.control });
  const [errorCode, setErrorCode] = useState<string>();
  // A second press can arrive before `isSubmitting` has disabled the button.
  const isPendingRef = useRef(false);

  function showError(error: unknown) {
    const { code, fields } = toApiError(error);
    const invalidFields = Object.entries(fields) as [FieldPath<Values>, string][];
    const formFields = invalidFields.filter(([name]) => form.getValues(name) !== undefined);

    formFields.forEach(([name, fieldCode], index) => {
      form.setError(name, { message: getErrorCodeMessage(fieldCode, "invalid") }, { shouldFocus: index === 0 });
    });
    if (formFields.length === 0) {
      setErrorCode(code);
    }
    if (code === "unexpected_error") {
      crashReporter.recordError(error);
    }
  }

  async function submitValues(values: Output) {
    try {
      const result = await onSubmit(values);
      onSuccess?.(result);
    } catch (error) {
      showError(error);
    }
  }

  async function submitForm() {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setErrorCode(undefined);
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isPendingRef.current = false;
    }
  }

  return { submitForm, isSubmitting, errorMessage: errorCode && getErrorCodeMessage(errorCode) };
}
