import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button, ButtonRow, ChipButton, Notice, Text } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { theme } from "@/constants/theme";
import { type Language, LANGUAGE_NAMES, useLanguage } from "@/services/i18n";
import { useAppSelector } from "@/services/redux/hooks";
import { useCompany } from "@/services/session";
import { selectIsConnected } from "@/services/sync";

import { ConsentTerms } from "./ConsentTerms";
import type { Enrollee } from "./useEnrollment";

/** With less width than this at 100% text size, the language button moves below the introduction. */
const MIN_INTRO_WIDTH = 200;

type ConsentStepProps = {
  enrollee: Enrollee;
  onAgree: () => void;
  onDecline: () => void;
  onLanguageChange: (language: Language) => void;
};

export function ConsentStep({ enrollee, onAgree, onDecline, onLanguageChange }: ConsentStepProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const otherLanguage = useLanguage() === "en" ? "es" : "en";
  const companyName = useCompany().name;
  const isConnected = useAppSelector(selectIsConnected);

  const footer = (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t("face.consent.signature", { name: enrollee.name })}
      </Text>
      <ButtonRow>
        <Button label={t("face.consent.decline")} variant="secondary" onPress={onDecline} />
        <Button label={t("face.consent.agree")} onPress={onAgree} />
      </ButtonRow>
    </>
  );

  return (
    <ScreenContainer title={t("face.consent.title")} footer={footer}>
      {!isConnected && <Notice tone="warning" icon="wifi" message={t("face.consent.offline")} />}
      {!enrollee.isCurrentUser && (
        <Notice tone="warning" icon="mobile-screen" message={t("face.consent.handOver", { name: enrollee.name })} />
      )}
      <Text role="heading" variant="title">
        {t("face.consent.heading")}
      </Text>
      <View style={styles.intro}>
        <Text color="textSecondary" style={{ flexGrow: 1, flexBasis: MIN_INTRO_WIDTH * fontScale }}>
          {t("face.consent.intro", { companyName })}
        </Text>
        <ChipButton
          label={LANGUAGE_NAMES[otherLanguage]}
          icon="globe"
          onPress={() => onLanguageChange(otherLanguage)}
        />
      </View>
      <ConsentTerms />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: theme.spacing.md },
});
