import { createContext, useContext, useRef, useState } from "react";
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

type SubmissionErrorHandler = (error: unknown) => { message: string; fieldMessages: Record<string, string> };

/** Converts a failed submission's error to users' words, which keeps these components independent of the API. */
export const SubmissionErrorContext = createContext<SubmissionErrorHandler>((error) => {
  throw error;
});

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
  const handleSubmissionError = useContext(SubmissionErrorContext);
  const { isSubmitting } = useFormState({ control: form.control });
  const [errorMessage, setErrorMessage] = useState<string>();
  // A second press can arrive before `isSubmitting` has disabled the button.
  const isPendingRef = useRef(false);

  function showError(error: unknown) {
    const { message, fieldMessages } = handleSubmissionError(error);
    const invalidFields = Object.entries(fieldMessages) as [FieldPath<Values>, string][];
    const formFields = invalidFields.filter(([name]) => form.getValues(name) !== undefined);

    formFields.forEach(([name, fieldMessage], index) => {
      form.setError(name, { message: fieldMessage }, { shouldFocus: index === 0 });
    });
    if (formFields.length === 0) {
      setErrorMessage(message);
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
    setErrorMessage(undefined);
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isPendingRef.current = false;
    }
  }

  return { submitForm, isSubmitting, errorMessage };
}
