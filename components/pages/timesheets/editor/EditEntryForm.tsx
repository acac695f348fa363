import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { formatTimeRange } from "@/components/pages/hours";
import { toApiError } from "@/services/api/errors";
import type { TimeEntry } from "@/services/api/types";
import { useCompany } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";
import { joinLabels } from "@/utils/labels";

import { EntryForm } from "./EntryForm";
import { createEntrySchema, type EntryInput, toFormValues } from "./entrySchema";
import { mergeConcurrentEdit } from "./mergeConcurrentEdit";
import { useEditEntryMutation } from "../services/api";

type EditEntryFormProps = {
  initialEntry: TimeEntry;
  fetchLatestEntry: () => Promise<TimeEntry>;
};

export function EditEntryForm({ initialEntry, fetchLatestEntry }: EditEntryFormProps) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const formatter = useDateFormatter();
  const [editEntry] = useEditEntryMutation();
  // Live updates do not replace it, or a save would overwrite a change that the user never saw.
  const [entry, setEntry] = useState(initialEntry);
  const [hasConflict, setHasConflict] = useState(false);
  const form = useForm({
    resolver: zodResolver(createEntrySchema(timeZone, entry.outAt === null)),
    defaultValues: toFormValues(entry, timeZone),
  });

  /** Returns an error code for each field that both users changed. */
  async function mergeLatestEntry(): Promise<Record<string, string>> {
    const latestEntry = await fetchLatestEntry();
    const { values, conflictingNames } = mergeConcurrentEdit({
      base: toFormValues(entry, timeZone),
      own: form.getValues(),
      latest: toFormValues(latestEntry, timeZone),
    });
    form.reset(values, { keepDefaultValues: true, keepFieldsRef: true });
    setEntry(latestEntry);
    setHasConflict(conflictingNames.length > 0);
    return Object.fromEntries(conflictingNames.map((name) => [name, "changed_concurrently"]));
  }

  async function saveEntry({ userId: _userId, ...fields }: EntryInput): Promise<void> {
    const { error } = await editEntry({ ...fields, id: entry.id, version: entry.version });
    if (error) {
      const apiError = toApiError(error);
      throw apiError.code === "version_conflict" ? { ...apiError, fields: await mergeLatestEntry() } : apiError;
    }
  }

  const savedValues = joinLabels(formatTimeRange(entry.inAt, entry.outAt, formatter), entry.projectName);
  return (
    <EntryForm
      form={form}
      entry={entry}
      notice={
        hasConflict && <Notice tone="warning" title={t("timesheets.editor.savedVersion")} message={savedValues} />
      }
      onSubmit={saveEntry}
    >
      {entry.status === "approved" && <Notice message={t("timesheets.editor.approvedNotice")} />}
    </EntryForm>
  );
}
