// The development entry: the production App on the emulators. A phone or simulator gets the real
// device adapters, and the browser preview gets fakes for what a browser cannot run.
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import App from "../App";
import { defineBackgroundChatCheck } from "../Src/Services/Device/backgroundTask";
import { deviceAdapters } from "../Src/Services/Device/deviceAdapters";
import { createSessionPersistence } from "../Src/Services/Firebase/sessionPersistence";
import { createEmulatorClients } from "./emulatorClients";
import { browserPersistence, createBrowserAdapters } from "./preview/browserAdapters";
import { preserveCoveredScreenLayout } from "./preview/coveredScreens";
import { getFunctionUrl } from "./settings";

const isBrowser = Platform.OS === "web";
const host = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(":")[0];
const persistence = isBrowser ? browserPersistence : createSessionPersistence(deviceAdapters);

const dependencies = {
  ...deviceAdapters,
  ...(isBrowser && createBrowserAdapters()),
  config: {
    version: Constants.expoConfig.version,
    inviteOrigin: getFunctionUrl("serveInvitePage", host),
  },
  firebase: createEmulatorClients({ host, persistence }),
};

if (isBrowser) {
  preserveCoveredScreenLayout();
} else {
  defineBackgroundChatCheck(dependencies);
}
registerRootComponent(() => <App dependencies={dependencies} />);
