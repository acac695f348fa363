import { useEffect, useState } from "react";

import { useDependencies } from "@/services/dependencies";
import { restoreLanguage, saveLanguage } from "@/services/i18n";
import { useAppSelector } from "@/services/redux/hooks";
import { selectCurrentUser } from "@/services/session";

/** Restores the phone's language, then follows the signed-in user's. Returns whether the restore has finished. */
export function useLanguagePreference(): boolean {
  const { asyncStorage, crashReporter } = useDependencies();
  const userLanguage = useAppSelector(selectCurrentUser)?.language;
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreLanguage(asyncStorage)
      .catch(crashReporter.recordError)
      .finally(() => setIsRestored(true));
  }, [asyncStorage, crashReporter]);

  useEffect(() => {
    if (isRestored && userLanguage !== undefined) {
      saveLanguage(asyncStorage, userLanguage).catch(crashReporter.recordError);
    }
  }, [asyncStorage, crashReporter, isRestored, userLanguage]);

  return isRestored;
}
