import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormSubmission } from "@/components/common";
import { useCloseEditor } from "@/components/pages/fieldRecords";
import { useAppDispatch } from "@/services/redux/hooks";
import { enqueueSyncItem } from "@/services/sync";

import type { useTicketForm } from "./useTicketForm";

/** Each action first saves the form's changes to the sync queue. */
export function useEditorActions({ form, draft, enqueueDraft }: ReturnType<typeof useTicketForm>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeEditor = useCloseEditor();
  const dispatch = useAppDispatch();

  function runIfLinesExist(submitForm: () => Promise<void>) {
    if (draft.lines.length === 0) {
      form.setError("lines", { message: t("tickets.validation.noLines") }, { shouldFocus: true });
    } else {
      void submitForm();
    }
  }

  const saving = useFormSubmission({ form, onSubmit: enqueueDraft, onSuccess: () => closeEditor(t("common.saved")) });
  const submission = useFormSubmission({
    form,
    async onSubmit(values) {
      await enqueueDraft(values);
      await dispatch(enqueueSyncItem({ type: "ticket_submit", ticketId: draft.id }));
    },
    onSuccess: () => closeEditor(t("tickets.editor.submitted")),
  });
  const signing = useFormSubmission({
    form,
    onSubmit: enqueueDraft,
    onSuccess: () => navigation.navigate("TicketSignature", { ticketId: draft.id }),
  });

  return {
    isSubmitting: saving.isSubmitting,
    errorMessage: saving.errorMessage ?? submission.errorMessage ?? signing.errorMessage,
    saveTicket: saving.submitForm,
    submitTicket: () => runIfLinesExist(submission.submitForm),
    openSignature: () => runIfLinesExist(signing.submitForm),
  };
}
