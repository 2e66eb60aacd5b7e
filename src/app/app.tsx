import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Column } from "../components/shell/Column";
import { Recovery } from "../components/shell/Recovery";
import { ICON_FONT } from "../components/ui/Icon";
import { ThemeProvider } from "../components/ui/theme";
import { Toasts } from "../components/ui/Toasts";
import { ServicesProvider, useServices } from "../hooks/services-context";
import { useRecordStatus } from "../hooks/use-record";
import type { AppServices } from "../services/services";
import { Navigation } from "./navigation/navigation";

void SplashScreen.preventAutoHideAsync();

export default function App({ services }: { readonly services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ServicesProvider services={services}>
            <Column>
              <StatusBar style="light" />
              <ErrorBoundary
                onError={SplashScreen.hide}
                fallbackRender={({ resetErrorBoundary }) => (
                  <Recovery onRetry={resetErrorBoundary} />
                )}
              >
                <Launch />
              </ErrorBoundary>
              <Toasts />
            </Column>
          </ServicesProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Holds the splash screen until the learner's record has been read from the device. */
function Launch(): ReactElement | null {
  const { record } = useServices();
  const status = useRecordStatus();
  // Welcome has no icons, and the network may be gone by the time that one is needed.
  useFonts(ICON_FONT);

  useEffect(() => {
    if (status !== "loading") SplashScreen.hide();
  }, [status]);

  if (status === "loading") return null;
  if (status === "ready") return <Navigation />;
  return (
    <Recovery
      title="Your progress didn't load"
      message="This device's storage couldn't be read. Nothing has been deleted."
      onRetry={() => void record.open()}
    />
  );
}
