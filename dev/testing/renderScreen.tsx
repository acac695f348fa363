import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";

import { SubmissionErrorContext } from "@/components/common";
import { translateFormError } from "@/services/i18n";

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen, without a store. Use `renderApp` for a feature's screens. */
export async function renderScreen(element: ReactElement): Promise<void> {
  await render(
    <GestureHandlerRootView>
      <SubmissionErrorContext value={translateFormError}>
        <NavigationContainer>
          <PaperProvider>
            <Stack.Navigator>
              <Stack.Screen name="Test">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </PaperProvider>
        </NavigationContainer>
      </SubmissionErrorContext>
    </GestureHandlerRootView>,
  );
}
