import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { QueryContent, ScreenContainer } from "@/components/layout";
import { theme } from "@/constants/theme";

type PhotoLoadingScreenProps = { title: string; query: ComponentProps<typeof QueryContent>["query"] };

/** Stands in for a dark screen until its `query` has data. The error states need the light background. */
export function PhotoLoadingScreen({ title, query }: PhotoLoadingScreenProps) {
  const { t } = useTranslation();

  if (query.error !== undefined) {
    return (
      <ScreenContainer title={title}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer title={title} background="dark" isScrollable={false}>
      <ActivityIndicator
        aria-label={t("common.loading")}
        size="large"
        color={theme.colors.surface}
        style={StyleSheet.absoluteFill}
      />
    </ScreenContainer>
  );
}
