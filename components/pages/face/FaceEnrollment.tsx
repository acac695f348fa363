import { useMemo, useState } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";

import { useLanguage } from "@/services/i18n";
import { useCurrentUser } from "@/services/session";

import { ConsentStep } from "./ConsentStep";
import { SelfieStep } from "./SelfieStep";
import { usePreloadFaceModel } from "./usePreloadFaceModel";

type FaceEnrollmentProps = {
  /** The worker whom an admin enrolls. Both default to the signed-in user. */
  userId?: string;
  userName?: string;
  onClose: () => void;
};

export function FaceEnrollment({ userId, userName, onClose }: FaceEnrollmentProps) {
  const { i18n } = useTranslation();
  const currentUser = useCurrentUser();
  const [hasConsented, setHasConsented] = useState(false);
  // A worker on an admin's phone picks a language for this flow without changing the admin's.
  const [language, setLanguage] = useState(useLanguage());
  const enrolleeI18n = useMemo(() => i18n.cloneInstance({ lng: language }), [i18n, language]);
  usePreloadFaceModel();

  const id = userId ?? currentUser.id;
  const enrollee = { id, name: userName ?? currentUser.name, isCurrentUser: id === currentUser.id };
  return (
    <I18nextProvider i18n={enrolleeI18n}>
      {hasConsented ? (
        <SelfieStep enrollee={enrollee} onDone={onClose} />
      ) : (
        <ConsentStep
          enrollee={enrollee}
          onAgree={() => setHasConsented(true)}
          onDecline={onClose}
          onLanguageChange={setLanguage}
        />
      )}
    </I18nextProvider>
  );
}
