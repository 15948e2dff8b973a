import { configureStore } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import { i18n } from "../Locales/i18n";
import { createPersistedReducers } from "./persistence";
import { selectFormatLocale } from "./Selectors/sessionSelectors";
import {
  clockTicked,
  deviceSettingsRead,
  runtimeSlice,
  storageFailed,
} from "./Slices/runtimeSlice";

function applyLocale(store) {
  const locale = selectFormatLocale(store.getState());
  if (locale !== i18n.language) i18n.changeLanguage(locale);
}

export function createAppStore(dependencies) {
  const { storage, clock, localization } = dependencies;
  const store = configureStore({
    reducer: {
      ...createPersistedReducers(storage, () => store.dispatch(storageFailed())),
      runtime: runtimeSlice.reducer,
    },
    // Both checks walk the whole pool cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  store.dispatch(deviceSettingsRead(localization.getSettings()));
  store.dispatch(clockTicked(clock.now()));
  store.subscribe(() => applyLocale(store));
  return { store, persistor: persistStore(store) };
}
