import { useFonts } from "expo-font";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";

import { DependenciesContext } from "./Src/Hooks/useDependencies";
import { i18n } from "./Src/Locales/i18n";
import AppShell from "./Src/Navigation/AppShell";
import { createAppStore } from "./Src/Store/createAppStore";
import { FONT_ASSETS } from "./Src/Theme/fonts";

export default function App({ dependencies }) {
  const [{ store, persistor }] = useState(() => createAppStore(dependencies));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PersistGate persistor={persistor}>
                  {(areFontsLoaded || fontError) && <AppShell persistor={persistor} />}
                </PersistGate>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </DependenciesContext>
  );
}
