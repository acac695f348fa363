import { zodResolver } from "@hookform/resolvers/zod";
import { t as translate } from "i18next";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { Button, ButtonRow, Notice, Text, useFormSubmission, useHardwareBack } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { theme } from "@/constants/theme";
import { useDependencies } from "@/services/dependencies";
import type { Strokes } from "@/services/signature";
import { formatMoney } from "@/utils/format";

import { getLaborHours, getTotalCents, type TicketLine } from "../ticket";
import { hasRealStroke } from "./strokes";

const signatureSchema = z.object({
  strokes: z
    .custom<Strokes>()
    .refine((strokes) => strokes.length > 0, { error: () => translate("tickets.validation.signatureRequired") })
    .refine(hasRealStroke, { error: () => translate("tickets.validation.signatureTooSmall") }),
});

type SignatureStepProps = {
  signerName: string;
  lines: TicketLine[];
  statement: string;
  onSign: (strokes: Strokes) => Promise<void>;
  onBack: () => void;
};

export function SignatureStep({ signerName, lines, statement, onSign, onBack }: SignatureStepProps) {
  const { t } = useTranslation();
  const { SignaturePad } = useDependencies();
  const [padKey, setPadKey] = useState(0);
  const form = useForm({ resolver: zodResolver(signatureSchema), defaultValues: { strokes: [] } });
  const { field, fieldState } = useController({ control: form.control, name: "strokes" });
  const submission = useFormSubmission({ form, onSubmit: ({ strokes }) => onSign(strokes) });
  const errorMessage = fieldState.error?.message ?? submission.errorMessage;
  const summary = [
    t("tickets.laborHours", { count: getLaborHours(lines) }),
    t("tickets.signature.amount", { amount: formatMoney(getTotalCents(lines)) }),
  ];

  useHardwareBack(onBack);

  function clearPad() {
    form.reset();
    setPadKey(padKey + 1);
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t("tickets.signature.clear")} onPress={clearPad} />
      <Button
        label={t("tickets.signature.confirm")}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </ButtonRow>
  );

  return (
    <ScreenContainer
      title={t("tickets.signature.title")}
      subtitle={summary.join("\n")}
      isScrollable={false}
      footer={footer}
      onBack={onBack}
    >
      <Text maxFontSizeMultiplier={1.25}>{statement}</Text>
      <View style={[styles.pad, fieldState.invalid && styles.invalidPad]}>
        <SignaturePad key={padKey} onChange={field.onChange} />
        <View style={styles.signatureLine}>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t("tickets.signature.signHere", { name: signerName })}
          </Text>
        </View>
        {errorMessage !== undefined && (
          <View style={styles.error}>
            <Notice tone="danger" message={errorMessage} />
          </View>
        )}
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    marginBottom: theme.spacing.lg,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: theme.radii.card,
    borderColor: theme.colors.inputBorder,
    backgroundColor: theme.colors.surface,
  },
  invalidPad: { borderColor: theme.colors.danger },
  signatureLine: {
    position: "absolute",
    top: "65%",
    left: theme.spacing.xl,
    right: theme.spacing.xl,
    paddingTop: theme.spacing.sm,
    borderTopWidth: 1,
    borderTopColor: theme.colors.inputBorder,
    pointerEvents: "none",
  },
  // Overlaid, because resizing the pad would move the line away from the strokes.
  error: { position: "absolute", left: 0, right: 0, padding: theme.spacing.sm, pointerEvents: "none" },
});
