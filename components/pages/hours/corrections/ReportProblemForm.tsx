import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DateField, showToast, Text, TextField } from "@/components/common";
import { FormScreen } from "@/components/layout";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useToday } from "@/services/useNow";
import type { CalendarDate } from "@/utils/calendar";

import { useCreateCorrectionRequestMutation } from "../services/api";

const MAX_MESSAGE_LENGTH = 1000;

type ReportProblemFormProps = {
  /** Omitted to report time that has no entry. */
  entryId?: string;
  date?: CalendarDate;
};

export function ReportProblemForm({ entryId, date }: ReportProblemFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useDateFormatter();
  const today = useToday();
  const [createCorrectionRequest] = useCreateCorrectionRequestMutation();

  const schema = z.object({
    date: z.string(),
    message: z.string().trim().min(1, t("hours.report.messageRequired")).max(MAX_MESSAGE_LENGTH),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { date: date ?? today, message: "" } });

  return (
    <FormScreen
      form={form}
      title={t("hours.report.title")}
      subtitle={entryId && date && formatLongDate(date)}
      submitLabel={t("hours.report.submit")}
      onSubmit={(values) => createCorrectionRequest({ ...values, entryId }).unwrap()}
      onSuccess={() => {
        showToast(t("hours.report.sent"));
        navigation.goBack();
      }}
    >
      <Text color="textSecondary">{t("hours.report.introduction")}</Text>
      {entryId === undefined && (
        <DateField control={form.control} name="date" label={t("hours.report.date")} maxDate={today} />
      )}
      <TextField
        control={form.control}
        name="message"
        label={t("hours.report.message")}
        hint={t("hours.report.messageHint")}
        multiline
      />
    </FormScreen>
  );
}
