import { ChipButton } from "@/components/common";
import { useDependencies } from "@/services/dependencies";
import { LANGUAGE_NAMES, saveLanguage, useLanguage } from "@/services/i18n";

type LanguageSwitchProps = {
  onSwitch: () => void;
};

export function LanguageSwitch({ onSwitch }: LanguageSwitchProps) {
  const { asyncStorage, crashReporter } = useDependencies();
  const otherLanguage = useLanguage() === "en" ? "es" : "en";

  function switchLanguage() {
    saveLanguage(asyncStorage, otherLanguage).catch(crashReporter.recordError);
    onSwitch();
  }

  return <ChipButton icon="globe" label={LANGUAGE_NAMES[otherLanguage]} onPress={switchLanguage} />;
}
