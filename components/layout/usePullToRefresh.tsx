import { useState } from "react";
import { RefreshControl } from "react-native";

import { theme } from "@/constants/theme";

/** Returns a `refreshControl` element that spins until `onRefresh` settles. */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[theme.colors.primary]}
        tintColor={theme.colors.primary}
      />
    )
  );
}
