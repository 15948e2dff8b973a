import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import App from "./App";
import { readConfig } from "./Src/Config/readConfig";
import { defineBackgroundChatCheck } from "./Src/Services/Device/backgroundTask";
import { deviceAdapters } from "./Src/Services/Device/deviceAdapters";
import { createFirebaseClients } from "./Src/Services/Firebase/clients";
import { createSessionPersistence } from "./Src/Services/Firebase/sessionPersistence";

const config = readConfig(Constants.expoConfig);
const dependencies = {
  ...deviceAdapters,
  config,
  firebase: createFirebaseClients({
    options: config.firebaseOptions,
    persistence: createSessionPersistence(deviceAdapters),
  }),
};

defineBackgroundChatCheck(dependencies);
registerRootComponent(() => <App dependencies={dependencies} />);
