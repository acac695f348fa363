import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  getDeviceTimeZone,
  type IconButtonProps,
  Notice,
  SectionHeading,
  TextField,
  TimeZoneField,
} from "@/components/common";
import { FormScreen } from "@/components/layout";
import { useGetCurrentUserQuery } from "@/services/api/offlineQueries";
import { createDecimalSchema } from "@/services/formSchemas";
import { useCurrentUser } from "@/services/session";

import { NameFields, nameSchema } from "./NameFields";
import { useCreateCompanyMutation } from "./services/api";
import { useInviteCheck } from "./useInviteCheck";

const HOURS_PER_WEEK = 168;

const companySchema = nameSchema.extend({
  name: z.string().trim().min(1).max(120),
  timeZone: z.string().min(1),
  weeklyOTHours: createDecimalSchema({ min: 1, max: HOURS_PER_WEEK }),
});

type CreateCompanyFormProps = {
  headerAction: IconButtonProps;
};

export function CreateCompanyForm({ headerAction }: CreateCompanyFormProps) {
  const { t } = useTranslation();
  const { email, firstName, lastName } = useCurrentUser();
  const { refetch: refetchUser } = useGetCurrentUserQuery();
  const { checkForInvite } = useInviteCheck();
  const [createCompany] = useCreateCompanyMutation();
  const form = useForm({
    resolver: zodResolver(companySchema),
    defaultValues: { name: "", timeZone: getDeviceTimeZone(), weeklyOTHours: "40", firstName, lastName },
  });

  async function submitCompany(values: z.output<typeof companySchema>) {
    await createCompany(values).unwrap();
    // The navigator replaces this screen when the user has a company; the button stays busy until then.
    await refetchUser().unwrap();
  }

  return (
    <FormScreen
      form={form}
      title={t("auth.createCompany.title")}
      subtitle={email ?? undefined}
      headerAction={headerAction}
      submitLabel={t("auth.createCompany.title")}
      onSubmit={submitCompany}
      confirmsDiscard={false}
    >
      <Notice
        icon="envelope-open-text"
        title={t("auth.createCompany.joinTitle")}
        message={t("auth.createCompany.joinMessage")}
        actionIcon="rotate-right"
        onPress={checkForInvite}
      />
      <TextField control={form.control} name="name" label={t("auth.createCompany.name")} autoCapitalize="words" />
      <TimeZoneField control={form.control} name="timeZone" label={t("auth.createCompany.timeZone")} />
      <TextField
        control={form.control}
        name="weeklyOTHours"
        label={t("auth.createCompany.weeklyOvertime")}
        inputMode="decimal"
        suffix="h"
      />
      <SectionHeading title={t("auth.createCompany.yourName")} />
      <NameFields control={form.control} />
    </FormScreen>
  );
}
