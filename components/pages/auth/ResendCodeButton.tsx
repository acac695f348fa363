import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Notice, showToast, Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { getErrorMessage, useLanguage } from "@/services/i18n";

import { useSendEmailCodeMutation } from "./services/api";

/** Each new code invalidates the last and the server sends 5 per hour, so the mail gets time to arrive. */
const RESEND_DELAY_SECONDS = 30;

type ResendCodeButtonProps = {
  email: string;
  onSent: () => void;
};

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const seconds = useCountdown(RESEND_DELAY_SECONDS);
  const [sendEmailCode, { isLoading, error }] = useSendEmailCodeMutation();

  async function resendCode() {
    const result = await sendEmailCode({ email, language });
    if (result.error === undefined) {
      showToast(t("auth.emailCode.resent"));
      onSent();
    }
  }

  if (seconds > 0) {
    return (
      <Text color="textSecondary" align="center" style={styles.countdown}>
        {t("auth.emailCode.resendIn", { seconds })}
      </Text>
    );
  }
  return (
    <>
      {error !== undefined && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button variant="link" label={t("auth.emailCode.resend")} isLoading={isLoading} onPress={resendCode} />
    </>
  );
}

/** Reads the clock on each tick, because timers pause while the user is in the mail app. */
function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const endMs = Date.now() + durationSeconds * 1000;
    const interval = setInterval(() => setRemainingSeconds(Math.max(Math.round((endMs - Date.now()) / 1000), 0)), 1000);
    return () => clearInterval(interval);
  }, [durationSeconds]);

  return remainingSeconds;
}

const styles = StyleSheet.create({
  countdown: { padding: theme.spacing.md },
});
