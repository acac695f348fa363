import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField, showToast, TextField, toOption } from "@/components/common";
import { FormScreen } from "@/components/layout";
import { useCostCodeOptions } from "@/components/pages/hours";
import type { TimeEntry } from "@/services/api/types";
import { useActiveProjects } from "@/services/useProjects";

import { BreakFields } from "./BreakFields";
import type { EntryFormValues, EntryInput } from "./entrySchema";
import { PaidHoursRow } from "./PaidHoursRow";
import { ShiftFields } from "./ShiftFields";

type EntryFormProps<Input> = PropsWithChildren<{
  form: UseFormReturn<EntryFormValues, unknown, Input>;
  /** Omitted for a new entry. */
  entry?: TimeEntry;
  /** Pinned above the total. */
  notice?: ReactNode;
  onSubmit: (input: Input) => Promise<unknown>;
}>;

/** `children` precede the fields. */
export function EntryForm<Input extends EntryInput>({
  form,
  entry,
  notice,
  onSubmit,
  children,
}: EntryFormProps<Input>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = form;
  const costCodeOptions = useCostCodeOptions(entry?.costCodeId);
  const projectOptions = useActiveProjects(entry?.projectId).map(toOption);

  return (
    <FormScreen
      form={form}
      title={t(entry ? "timesheets.editor.editTitle" : "timesheets.editor.addTitle")}
      subtitle={entry?.userName}
      submitLabel={t("common.save")}
      footerHeader={
        <>
          {notice}
          <PaidHoursRow control={control} />
        </>
      }
      onSubmit={onSubmit}
      onSuccess={() => {
        showToast(t("common.saved"));
        navigation.goBack();
      }}
    >
      {children}
      <SelectField control={control} name="projectId" label={t("hours.fields.project")} options={projectOptions} />
      <ShiftFields control={control} isOpen={entry?.outAt === null} />
      <BreakFields control={control} />
      {costCodeOptions.length > 1 && (
        <SelectField control={control} name="costCodeId" label={t("hours.fields.costCode")} options={costCodeOptions} />
      )}
      <TextField
        control={control}
        name="editReason"
        label={t("common.reason")}
        hint={t("timesheets.editor.reasonHint")}
        multiline
      />
    </FormScreen>
  );
}
