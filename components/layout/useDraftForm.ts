import { useEffect, useState } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormProps } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { showToast } from "@/components/common";
import { useDependencies } from "@/services/dependencies";
import { useAppDispatch } from "@/services/redux/hooks";
import type { RootState } from "@/services/redux/store";
import { type DraftKey, removeDraft, saveDraft, selectDraft } from "@/services/storage/drafts";

type DraftFormOptions<Values extends FieldValues, Output> = UseFormProps<Values, unknown, Output> & {
  defaultValues: DefaultValues<Values>;
};

/**
 * A `useForm` that writes every change to encrypted storage, and starts from the stored values when there are any.
 * The values must survive a JSON round trip. Call `discardDraft` once they are queued, or to abandon them.
 */
export function useDraftForm<Values extends FieldValues, Output = Values>(
  { kind, id }: DraftKey,
  { defaultValues, ...options }: DraftFormOptions<Values, Output>,
) {
  const { t } = useTranslation();
  const { crashReporter } = useDependencies();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  // Read once: subscribing would render the whole editor on every keystroke.
  const [restoredDraft] = useState(() => selectDraft<DefaultValues<Values>>(store.getState(), { kind, id }));
  const form = useForm<Values, unknown, Output>({ ...options, defaultValues: restoredDraft?.values ?? defaultValues });

  useEffect(() => {
    let lastJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback() {
        // The form also reports a `reset` to the same values, which would bring a discarded draft back.
        const json = JSON.stringify(form.getValues());
        if (json === lastJson) {
          return;
        }
        lastJson = json;
        dispatch(saveDraft({ kind, id }, JSON.parse(json))).catch((error: unknown) => {
          crashReporter.recordError(error);
          showToast(t("forms.draftNotSaved"), "error");
        });
      },
    });
  }, [crashReporter, dispatch, form, id, kind, t]);

  return {
    form,
    // The values are already queued or abandoned, so a failed removal is not the user's error.
    discardDraft: () => dispatch(removeDraft({ kind, id })).catch(crashReporter.recordError),
  };
}
