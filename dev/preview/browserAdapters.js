import * as Clipboard from "expo-clipboard";
import { browserLocalPersistence } from "firebase/auth";
import { TextInput, View } from "react-native";

import { links } from "../../Src/Services/Device/links";
import { createFakePushGateway } from "../fakePush";

export const browserPersistence = browserLocalPersistence;

const DATE_INPUT_STYLE = {
  padding: 12,
  border: "1px solid silver",
  borderRadius: 10,
  fontSize: 16,
};

function DatePicker({ label, value, min, max, onChange }) {
  const handleChange = ({ target }) => target.validity.valid && onChange(target.value);
  return (
    <input
      required
      type="date"
      aria-label={label}
      defaultValue={value}
      min={min}
      max={max}
      style={DATE_INPUT_STYLE}
      onChange={handleChange}
    />
  );
}

function DirectionView({ direction, ...props }) {
  return <View dir={direction} {...props} />;
}

function downloadFile(fileName, content) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

async function doNothing() {}

export function createBrowserAdapters() {
  return {
    backgroundTask: { register: doNothing },
    biometrics: {
      getAvailability: async () => "available",
      authenticate: async (promptMessage) => (window.confirm(promptMessage) ? "success" : "failed"),
    },
    links: {
      ...links,
      openSettings: () => window.alert("A phone opens its system settings here."),
    },
    pushGateway: createFakePushGateway({
      promptAnswer: window.localStorage.getItem("notificationAnswer") ?? "granted",
    }),
    screenPrivacy: { enable: doNothing, disable: doNothing },
    sharing: {
      shareText: Clipboard.setStringAsync,
      // A page cannot write a PDF, so the preview saves the HTML that a phone would print.
      sharePdf: async ({ fileName, html }) => downloadFile(`${fileName}.html`, html),
      shareCsv: async ({ fileName, text }) => downloadFile(fileName, text),
      deleteSharedFiles: doNothing,
    },
    DatePicker,
    DirectionView,
    SheetTextInput: TextInput,
    startTextAlign: "start",
  };
}
