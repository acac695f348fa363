import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeForm } from "./CodeForm";
import { ResendCodeButton } from "./ResendCodeButton";

type EmailCodeFormProps = {
  email: string;
};

export function EmailCodeForm({ email }: EmailCodeFormProps) {
  const { t } = useTranslation();
  const [resendCount, setResendCount] = useState(0);

  return (
    <CodeForm
      // A new code resets the input, its error and the resend delay.
      key={resendCount}
      title={t("auth.emailCode.title")}
      instructions={t("auth.emailCode.instructions")}
      label={t("auth.emailCode.label")}
      hint={t("auth.emailCode.hint")}
      pattern={/^\d{6}$/}
      patternError={t("auth.emailCode.incomplete")}
      inputProps={{ inputMode: "numeric", autoComplete: "one-time-code" }}
      email={email}
    >
      <ResendCodeButton email={email} onSent={() => setResendCount(resendCount + 1)} />
    </CodeForm>
  );
}
