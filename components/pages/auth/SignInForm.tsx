import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { Button, EmailField, Logo, Notice, Text, useFormSubmission } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { theme } from "@/constants/theme";
import { useLanguage } from "@/services/i18n";
import { useAppSelector } from "@/services/redux/hooks";
import { selectSignInNotice } from "@/services/session";

import { LanguageSwitch } from "./LanguageSwitch";
import { useSendEmailCodeMutation } from "./services/api";

const signInSchema = z.object({ email: z.string().trim().toLowerCase().pipe(z.email()) });

type SignInFormProps = {
  notice: ReactNode;
  onCodeSent: (email: string) => void;
  onOfficeCodePress: () => void;
};

export function SignInForm({ notice, onCodeSent, onOfficeCodePress }: SignInFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasNotice = useAppSelector(selectSignInNotice) !== null;
  const [sendEmailCode] = useSendEmailCodeMutation();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: "" } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission({
    form,
    async onSubmit({ email }) {
      await sendEmailCode({ email, language }).unwrap();
      onCodeSent(email);
    },
  });

  const footer = (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button label={t("auth.signIn.sendCode")} isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="link" label={t("auth.signIn.haveOfficeCode")} onPress={onOfficeCodePress} />
    </>
  );

  return (
    <ScreenContainer background="surface" footer={footer} isFooterTransparent>
      <View style={styles.languageSwitch}>
        {/* A field error is stored as text in the previous language. */}
        <LanguageSwitch onSwitch={() => form.clearErrors()} />
      </View>
      <View style={styles.brand}>
        <Logo size={hasNotice ? 56 : 96} />
        <Text role="heading" variant="headline" color="primary">
          {t("common.appName")}
        </Text>
        {!hasNotice && (
          <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
            {t("auth.signIn.tagline")}
          </Text>
        )}
      </View>
      <View style={styles.fields}>
        {notice}
        <EmailField
          control={form.control}
          name="email"
          label={t("auth.signIn.email")}
          hint={t("auth.signIn.hint")}
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  languageSwitch: { alignSelf: "flex-end", marginTop: theme.spacing.xs },
  brand: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: theme.spacing.xs },
  fields: { flexGrow: 2, gap: theme.spacing.md, paddingTop: theme.spacing.xs },
});
