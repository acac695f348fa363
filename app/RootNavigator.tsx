import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import { SheetHost } from "@/components/common";
import { useAccountStatus } from "@/components/pages/auth";
import type { RootStackParamList } from "@/constants/routes";

import { DeactivatedScreen } from "./auth/DeactivatedScreen";
import { EmailCodeScreen } from "./auth/EmailCodeScreen";
import { JoinCompanyScreen } from "./auth/JoinCompanyScreen";
import { OfficeCodeScreen } from "./auth/OfficeCodeScreen";
import { SignInScreen } from "./auth/SignInScreen";
import { navigationTheme } from "./libraryThemes";
import { DeleteAccountScreen } from "./more/DeleteAccountScreen";
import { RoleGuard } from "./RoleGuard";
import { screens } from "./routeTable";
import { TabNavigator } from "./TabNavigator";
import { useDeepLinks } from "./useDeepLinks";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const accountStatus = useAccountStatus();
  const deepLinkProps = useDeepLinks(accountStatus === "active");

  return (
    <NavigationContainer theme={navigationTheme} {...deepLinkProps} documentTitle={{ enabled: false }}>
      {/* Sheets render into this host, so their content can navigate. */}
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {accountStatus === "signedOut" && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
              <Stack.Screen name="OfficeCode" component={OfficeCodeScreen} />
            </>
          )}
          {accountStatus === "noCompany" && (
            <>
              <Stack.Screen name="JoinCompany" component={JoinCompanyScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} navigationKey={accountStatus} />
            </>
          )}
          {accountStatus === "deactivated" && <Stack.Screen name="Deactivated" component={DeactivatedScreen} />}
          {accountStatus === "active" && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {screens.map(({ name, component, options, minimumRole }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  // `ScreenRoute` has already checked each component against its route's parameters.
                  component={component as ComponentType}
                  options={options}
                  layout={({ children }) => <RoleGuard minimumRole={minimumRole}>{children}</RoleGuard>}
                />
              ))}
            </>
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
