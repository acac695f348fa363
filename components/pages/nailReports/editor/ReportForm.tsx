import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet, Notice, TextField } from "@/components/common";
import { FormScreen, showErrorToast, useDraftForm } from "@/components/layout";
import { useCloseEditor } from "@/components/pages/fieldRecords";
import { getRejectionMessage } from "@/components/pages/sync";
import type { Project } from "@/services/api/types";
import { useDependencies } from "@/services/dependencies";
import { useAppDispatch } from "@/services/redux/hooks";
import { enqueueSyncItem } from "@/services/sync";

import { MAX_NOTES_LENGTH } from "../limits";
import { ItemList } from "./ItemList";
import { ReportHeaderFields } from "./ReportHeaderFields";
import { reportSchema } from "./reportSchema";
import {
  getItemResult,
  hasInvalidSpacing,
  REPORT_DRAFT_KIND,
  type ReportValues,
  toReportContent,
} from "./reportValues";
import { usePresets } from "./usePresets";

type ReportFormProps = {
  reportId: string;
  defaultValues: ReportValues;
  projects: Project[];
  rejectionCode?: string;
};

type Confirmation = { type: "delete" } | { type: "submit"; failedCount: number };

export function ReportForm({ reportId, defaultValues, projects, rejectionCode }: ReportFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeEditor = useCloseEditor();
  const dispatch = useAppDispatch();
  const { crashReporter } = useDependencies();
  const { form, discardDraft } = useDraftForm<ReportValues>(
    { kind: REPORT_DRAFT_KIND, id: reportId },
    { defaultValues, resolver: zodResolver(reportSchema) },
  );
  const projectId = useWatch({ control: form.control, name: "projectId" });
  const { savePresets } = usePresets(projectId);
  const [confirmation, setConfirmation] = useState<Confirmation>();

  async function enqueueReport(type: "nail_report_save" | "nail_report_submit") {
    const values = form.getValues();
    const content = toReportContent(values);
    await dispatch(enqueueSyncItem({ type, reportId, ...content }));
    await savePresets(content.items).catch(crashReporter.recordError);
    if (!hasInvalidSpacing(values)) {
      await discardDraft();
    }
  }

  async function saveDraft() {
    if (!(await form.trigger("projectId", { shouldFocus: true }))) {
      return;
    }
    await enqueueReport("nail_report_save").then(() => closeEditor(t("common.saved")), showErrorToast);
  }

  async function submitReport() {
    await enqueueReport("nail_report_submit");
    navigation.dispatch(StackActions.replace("NailReport", { reportId }));
  }

  async function deleteDraft() {
    await dispatch(enqueueSyncItem({ type: "nail_report_delete", reportId }));
    await discardDraft();
    closeEditor(t("nailReports.editor.deletion.done"));
  }

  return (
    <FormScreen
      form={form}
      title={t("nailReports.title")}
      subtitle={projects.find(({ id }) => id === projectId)?.name}
      headerAction={{
        icon: "trash",
        label: t("nailReports.editor.deletion.action"),
        onPress: () => setConfirmation({ type: "delete" }),
      }}
      confirmsDiscard={false}
      secondaryAction={{ label: t("reports.saveDraft"), onPress: saveDraft }}
      submitLabel={t("reports.submit")}
      onSubmit={({ items }) =>
        setConfirmation({ type: "submit", failedCount: items.filter((item) => getItemResult(item) === "fail").length })
      }
    >
      {rejectionCode !== undefined && (
        <Notice tone="danger" title={t("reports.rejected")} message={getRejectionMessage(rejectionCode)} />
      )}
      <ReportHeaderFields control={form.control} projects={projects} />
      {projectId === "" ? (
        <Notice icon="ruler" message={t("nailReports.editor.projectFirst")} />
      ) : (
        <ItemList form={form} />
      )}
      <TextField
        control={form.control}
        name="notes"
        label={t("nailReports.fields.notes")}
        placeholder={t("nailReports.editor.notesPlaceholder")}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
      {confirmation?.type === "submit" && (
        <ConfirmationSheet
          isVisible
          title={t("nailReports.editor.submission.title")}
          message={t("nailReports.editor.submission.message", { count: confirmation.failedCount })}
          confirmLabel={t("nailReports.editor.submission.confirm")}
          cancelLabel={t("common.discard.cancel")}
          onConfirm={submitReport}
          onClose={() => setConfirmation(undefined)}
        />
      )}
      <ConfirmationSheet
        isVisible={confirmation?.type === "delete"}
        isDestructive
        title={t("nailReports.editor.deletion.title")}
        message={t("nailReports.editor.photosRemain")}
        confirmLabel={t("common.delete")}
        onConfirm={deleteDraft}
        onClose={() => setConfirmation(undefined)}
      />
    </FormScreen>
  );
}
