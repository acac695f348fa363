import { type PropsWithChildren, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "@/components/common";
import { theme } from "@/constants/theme";
import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import { restoreSession, selectSessionStatus } from "@/services/session";
import { useSyncTriggers } from "@/services/sync";

/** Restores the session and starts syncing. Renders `children` once it is known whether a user is signed in. */
export function StartupGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);

  useSyncTriggers();
  useEffect(() => {
    void dispatch(restoreSession());
  }, [dispatch]);

  if (status === "startFailed") {
    return (
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="lock"
            tone="warning"
            title={t("startup.failed.title")}
            message={t("startup.failed.message")}
            action={{ label: t("common.retry"), icon: "rotate-right", onPress: () => dispatch(restoreSession()) }}
          />
        </ScrollView>
      </SafeAreaView>
    );
  }
  return status === "starting" ? null : children;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  content: { flexGrow: 1, padding: theme.spacing.lg },
});
