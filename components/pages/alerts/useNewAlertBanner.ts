import { findFocusedRoute, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { showNoticeToast } from "@/components/common";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

import { ALERT_APPEARANCES } from "./alertTypes";
import { describeAlert } from "./describeAlert";
import { type Alert, useGetUnreadAlertsQuery } from "./services/api";
import { useOpenAlert } from "./useOpenAlert";

/** Shows a banner when an alert arrives while any screen but the Alerts tab is open. */
export function useNewAlertBanner(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openAlert = useOpenAlert();
  const { data } = useGetUnreadAlertsQuery(undefined, { skip: !hasRole(useCurrentUser(), "pm") });
  const latestAlert = data?.latestAlert;
  // Null until the first response, whose alerts are not new.
  const newestSeenMsRef = useRef<number | null>(null);

  const showBanner = useEffectEvent((alert: Alert) => {
    const state = navigation.getState();
    if (state && findFocusedRoute(state)?.name !== "Alerts") {
      const { title, detail } = describeAlert(alert, t);
      showNoticeToast({ ...ALERT_APPEARANCES[alert.type], title, message: detail, onPress: () => openAlert(alert) });
    }
  });

  useEffect(() => {
    if (latestAlert === undefined) {
      return;
    }
    const createdAtMs = latestAlert === null ? 0 : Date.parse(latestAlert.createdAt);
    newestSeenMsRef.current ??= createdAtMs;
    if (latestAlert !== null && createdAtMs > newestSeenMsRef.current) {
      newestSeenMsRef.current = createdAtMs;
      showBanner(latestAlert);
    }
  }, [latestAlert]);
}
