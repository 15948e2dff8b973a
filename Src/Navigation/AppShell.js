import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";

import { useAuthSync } from "../Hooks/Sync/useAuthSync";
import { useDeviceSync } from "../Hooks/Sync/useDeviceSync";
import { useQueueSync } from "../Hooks/Sync/useQueueSync";
import { useDependencies } from "../Hooks/useDependencies";
import { LocaleContext, useLocaleContextValue } from "../Hooks/useLocale";
import LockGate from "../Screens/Lock/LockGate";
import RecoveryScreen from "../Screens/Recovery/RecoveryScreen";
import { COLORS } from "../Theme";
import RootNavigator from "./RootNavigator";
import SessionSync from "./SessionSync";

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.page },
};

/** Runs outside the error boundary, so the queue keeps draining behind the recovery screen. */
function AppSync({ persistor }) {
  useDeviceSync();
  useAuthSync();
  useQueueSync(persistor);
  return null;
}

export default function AppShell({ persistor }) {
  const { DirectionView } = useDependencies();
  const localeContext = useLocaleContextValue();
  const { direction } = localeContext;

  return (
    <LocaleContext value={localeContext}>
      <DirectionView direction={direction} style={styles.root}>
        <LockGate>
          <ErrorBoundary FallbackComponent={RecoveryScreen}>
            <SessionSync />
            <NavigationContainer direction={direction} theme={NAVIGATION_THEME}>
              <BottomSheetModalProvider>
                <RootNavigator />
              </BottomSheetModalProvider>
            </NavigationContainer>
          </ErrorBoundary>
        </LockGate>
      </DirectionView>
      <AppSync persistor={persistor} />
    </LocaleContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.page },
});
