import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInputProps, View } from "react-native";
import { z } from "zod";

import { Button, Notice, Text, TextField, useFormSubmission } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { theme } from "@/constants/theme";
import { useLanguage } from "@/services/i18n";
import { useAppDispatch } from "@/services/redux/hooks";
import { signIn } from "@/services/session";

import { EmailAddress } from "./EmailAddress";

/** At a larger scale, the input cannot show a whole office code. */
const MAX_CODE_FONT_SCALE = 1.3;

type CodeFormProps = {
  title: string;
  instructions: string;
  label: string;
  hint: string;
  /** Matches a complete code without spaces or hyphens. */
  pattern: RegExp;
  patternError: string;
  inputProps: TextInputProps;
  email?: string;
  children?: ReactNode;
};

export function CodeForm({
  title,
  instructions,
  label,
  hint,
  pattern,
  patternError,
  inputProps,
  email,
  children,
}: CodeFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const schema = z.object({ code: z.string().overwrite(removeSeparators).regex(pattern, patternError) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: "" }, reValidateMode: "onSubmit" });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission({
    form,
    onSubmit: ({ code }) => dispatch(signIn({ email, code, language })),
  });

  function submitWhenComplete(text: string) {
    form.clearErrors();
    if (pattern.test(removeSeparators(text))) {
      void submitForm();
    }
  }

  return (
    <ScreenContainer
      title={title}
      background="surface"
      footer={<Button label={t("auth.signIn.submit")} isLoading={isSubmitting} onPress={submitForm} />}
      isFooterTransparent
    >
      <View style={styles.instructions}>
        <Text color="textSecondary" align="center">
          {instructions}
        </Text>
        {email !== undefined && <EmailAddress email={email} />}
      </View>
      <TextField
        control={form.control}
        name="code"
        label={label}
        hint={hint}
        autoFocus
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={styles.code}
        onChangeText={submitWhenComplete}
        onSubmitEditing={submitForm}
        {...inputProps}
      />
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {children}
    </ScreenContainer>
  );
}

function removeSeparators(code: string): string {
  return code.replace(/[\s-]/g, "");
}

const styles = StyleSheet.create({
  instructions: { gap: theme.spacing.xs, paddingVertical: theme.spacing.md },
  code: {
    fontFamily: theme.fonts.medium,
    fontSize: theme.typography.title.fontSize,
    letterSpacing: 4,
    textAlign: "center",
  },
});
