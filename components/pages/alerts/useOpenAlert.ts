import { useNavigation } from "@react-navigation/native";

import { type Alert, useMarkAlertReadMutation } from "./services/api";

/** Returns a function that opens an alert's time entry, or its details if it has none. */
export function useOpenAlert(): (alert: Alert) => void {
  const navigation = useNavigation();
  const [markAlertRead] = useMarkAlertReadMutation();

  return ({ id, isUnread, timeEntryId }) => {
    if (isUnread) {
      // After a failure the alert stays unread.
      void markAlertRead(id);
    }
    if (timeEntryId === null) {
      navigation.navigate("Alert", { alertId: id });
    } else {
      navigation.navigate("TimeEntry", { entryId: timeEntryId });
    }
  };
}
