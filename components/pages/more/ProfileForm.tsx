import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DetailRow, ListCard, ListRow, SectionHeading, SelectField, showToast, TextField } from "@/components/common";
import { FormScreen } from "@/components/layout";
import { NameFields, nameSchema } from "@/components/pages/auth";
import type { CurrentUser } from "@/services/api/types";
import { LANGUAGE_NAMES, LANGUAGES } from "@/services/i18n";
import { useCurrentUser } from "@/services/session";

import { useUpdateProfileMutation } from "./services/api";

const profileSchema = nameSchema.extend({ phone: z.string().trim().max(30), language: z.enum(LANGUAGES) });
const languageOptions = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

type ProfileFormProps = {
  onSaved: () => void;
  onDeleteAccountPress: () => void;
};

export function ProfileForm({ onSaved, onDeleteAccountPress }: ProfileFormProps) {
  const { t } = useTranslation();
  const { firstName, lastName, phone, language, email, role, trade, employeeNumber } = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { firstName, lastName, phone, language },
  });

  function handleSuccess(user: CurrentUser) {
    showToast(t("more.profile.saved", { lng: user.language }));
    onSaved();
  }

  return (
    <FormScreen
      form={form}
      title={t("more.profile.title")}
      submitLabel={t("common.save")}
      onSubmit={(values) => updateProfile(values).unwrap()}
      onSuccess={handleSuccess}
    >
      <NameFields control={form.control} />
      <TextField
        control={form.control}
        name="phone"
        label={t("more.profile.phone")}
        inputMode="tel"
        autoComplete="tel"
      />
      <SelectField
        control={form.control}
        name="language"
        label={t("more.profile.language")}
        options={languageOptions}
      />
      <SectionHeading title={t("more.profile.setByOffice")} />
      <ListCard>
        {email !== null && <DetailRow label={t("more.profile.email")} value={email} isEmail />}
        <DetailRow label={t("more.profile.role")} value={t(`common.roles.${role}`)} />
        {trade !== "" && <DetailRow label={t("more.profile.trade")} value={trade} />}
        {employeeNumber !== "" && <DetailRow label={t("more.profile.employeeNumber")} value={employeeNumber} />}
      </ListCard>
      <ListCard>
        <ListRow icon="trash" tone="danger" title={t("more.deleteAccount.title")} onPress={onDeleteAccountPress} />
      </ListCard>
    </FormScreen>
  );
}
