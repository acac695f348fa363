import { type BottomTabNavigationOptions, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, Text, Touchable } from "@/components/common";
import { useNewAlertBanner } from "@/components/pages/alerts";
import { useOfflineCrews } from "@/components/pages/crew";
import { useNailReportPrefetch } from "@/components/pages/nailReports";
import { usePhotoRecovery } from "@/components/pages/photos";
import { useTicketPrefetch } from "@/components/pages/tickets";
import type { TabParamList } from "@/constants/routes";
import { useLiveUpdates } from "@/services/live/useLiveUpdates";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

import type { TabRoute } from "./featureRoutes";
import { tabs } from "./routeTable";

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const insets = useSafeAreaInsets();

  // The tabs are mounted exactly while an active member of a company is signed in.
  useLiveUpdates();
  useNewAlertBanner();
  useTicketPrefetch();
  useOfflineCrews();
  usePhotoRecovery();
  useNailReportPrefetch();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {tabs
        .filter((tab) => hasRole(user, tab.minimumRole))
        .map((tab) => (
          <Tab.Screen
            key={tab.name}
            name={tab.name}
            component={tab.component}
            options={getTabOptions(tab, t(tab.labelKey))}
          />
        ))}
    </Tab.Navigator>
  );
}

function getTabOptions({ icon, Badge }: TabRoute, label: string): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? "tabLabelBold" : "tabLabel"}
        color={focused ? "primary" : "textSecondary"}
        numberOfLines={1}
      >
        {label}
      </Text>
    ),
    tabBarIcon: ({ focused }) => <Icon name={icon} size={22} color={focused ? "primary" : "textSecondary"} />,
    // `tabBarBadge` takes a value, but each feature reads its count with its own hooks.
    tabBarButton: ({ children, onPress, style, "aria-selected": isSelected }) => (
      <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={style}>
        {children}
        {Badge && (
          <View style={styles.badge}>
            <Badge />
          </View>
        )}
      </Touchable>
    ),
  };
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: 2, left: "50%", marginLeft: 2 },
});
