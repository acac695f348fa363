import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { useAppSelector } from "@/services/redux/hooks";
import { selectSignInNotice } from "@/services/session";

export function SignInNotice() {
  const { t } = useTranslation();
  const notice = useAppSelector(selectSignInNotice);

  if (notice === null) {
    return null;
  }
  return <Notice tone="warning" title={t(`startup.${notice}.title`)} message={t(`startup.${notice}.message`)} />;
}
