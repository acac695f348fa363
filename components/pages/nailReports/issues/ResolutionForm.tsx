import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import i18next from "i18next";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { showToast, TextField } from "@/components/common";
import { FormScreen, useDraftForm } from "@/components/layout";
import { PhotoField } from "@/components/pages/photos";
import { useAppDispatch } from "@/services/redux/hooks";
import { enqueueSyncItem } from "@/services/sync";

import { MAX_PHOTO_COUNT, MAX_RESOLUTION_NOTE_LENGTH } from "../limits";
import { IssueSummary } from "./IssueSummary";
import type { LocalIssue } from "../services/localChanges";

const resolutionSchema = z.object({
  note: z
    .string()
    .trim()
    .min(1, { error: () => i18next.t("nailReports.errors.resolutionNote") }),
  photoIds: z.array(z.string()).min(1, { error: () => i18next.t("nailReports.errors.resolutionPhoto") }),
});

type ResolutionValues = z.infer<typeof resolutionSchema>;

type ResolutionFormProps = {
  issue: LocalIssue;
};

export function ResolutionForm({ issue }: ResolutionFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { form, discardDraft } = useDraftForm<ResolutionValues>(
    { kind: "nailResolution.v1", id: issue.id },
    { defaultValues: { note: "", photoIds: [] }, resolver: zodResolver(resolutionSchema) },
  );

  async function resolveIssue(values: ResolutionValues) {
    await dispatch(enqueueSyncItem({ type: "nail_issue_resolve", issueId: issue.id, ...values }));
    await discardDraft();
    showToast(t("nailReports.issues.resolved"));
  }

  return (
    <FormScreen
      form={form}
      title={t("nailReports.issues.resolve")}
      subtitle={issue.projectName}
      confirmsDiscard={false}
      submitLabel={t("nailReports.issues.markResolved")}
      onSubmit={resolveIssue}
      onSuccess={navigation.goBack}
    >
      <IssueSummary issue={issue} />
      <TextField
        control={form.control}
        name="note"
        label={t("nailReports.issues.note")}
        placeholder={t("nailReports.issues.notePlaceholder")}
        maxLength={MAX_RESOLUTION_NOTE_LENGTH}
        multiline
      />
      <PhotoField
        control={form.control}
        name="photoIds"
        label={t("nailReports.issues.photos")}
        projectId={issue.projectId}
        category="after"
        maxCount={MAX_PHOTO_COUNT}
      />
    </FormScreen>
  );
}
