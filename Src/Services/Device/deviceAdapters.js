import AsyncStorage from "@react-native-async-storage/async-storage";
import { BottomSheetTextInput } from "@gorhom/bottom-sheet";

import { appState } from "./appState";
import { backgroundTask } from "./backgroundTask";
import { biometrics } from "./biometrics";
import DatePicker from "./DatePicker";
import DirectionView from "./DirectionView";
import { links } from "./links";
import { localization } from "./localization";
import { network } from "./network";
import { pushGateway } from "./pushGateway";
import { screenPrivacy } from "./screenPrivacy";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";

/** The phone's implementation of each capability that App receives in `dependencies`. */
export const deviceAdapters = {
  appState,
  backgroundTask,
  biometrics,
  clock: Date,
  links,
  localization,
  network,
  pushGateway,
  screenPrivacy,
  secureStorage,
  sharing,
  storage: AsyncStorage,
  DatePicker,
  DirectionView,
  SheetTextInput: BottomSheetTextInput,
  // On a phone, "left" on a Text means the start of the layout direction.
  startTextAlign: "left",
};
