import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ComponentType, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { SubmissionErrorContext, ToastHost } from "@/components/common";
import { ErrorBoundary } from "@/components/layout";
import { StartupGate } from "@/components/pages/startup";
import { isUnexpectedError } from "@/services/api/errors";
import { type Dependencies, DependenciesContext } from "@/services/dependencies";
import { translateFormError } from "@/services/i18n";
import { useAppSelector } from "@/services/redux/hooks";
import type { AppStore } from "@/services/redux/store";
import { selectSessionStatus } from "@/services/session";

import { paperTheme } from "./libraryThemes";
import { RootNavigator } from "./RootNavigator";
import { useLanguagePreference } from "./useLanguagePreference";

const FONTS = { Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, ...FontAwesome6.font };

export function createApp(dependencies: Dependencies, store: AppStore): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const { crashReporter } = dependencies;

  function handleSubmissionError(error: unknown) {
    if (isUnexpectedError(error)) {
      crashReporter.recordError(error);
    }
    return translateFormError(error);
  }

  function handleRenderError(error: unknown) {
    crashReporter.recordError(error);
    // During start-up, the splash screen would cover the error and its Retry button.
    SplashScreen.hide();
  }

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <ErrorBoundary onError={handleRenderError}>
            <DependenciesContext value={dependencies}>
              <StoreProvider store={store}>
                <SubmissionErrorContext value={handleSubmissionError}>
                  <AppContent />
                </SubmissionErrorContext>
              </StoreProvider>
            </DependenciesContext>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLanguageRestored = useLanguagePreference();
  const isSessionStarting = useAppSelector(selectSessionStatus) === "starting";
  // A font that fails to load falls back to the system's, so it must not block a punch.
  const isReady = (areFontsLoaded || fontError !== null) && isLanguageRestored && !isSessionStarting;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    <PaperProvider theme={paperTheme}>
      <ToastHost>
        <StartupGate>{isReady && <RootNavigator />}</StartupGate>
      </ToastHost>
    </PaperProvider>
  );
}
