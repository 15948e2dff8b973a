import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { convertToLocalNoon } from "@rondara/functions/domain/dates";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Platform } from "react-native";

import { takeSignInCode } from "../../../dev/mail/inbox";

/** An open sheet covers the screen, so only its own controls can be used. */
function getReachableQueries() {
  const sheet = screen.queryByTestId("sheet");
  return sheet ? within(sheet) : screen;
}

/** Presses the last enabled match. On Home, a pool's card comes after the tasks that name it. */
export async function pressControl(role, name) {
  const controls = await waitFor(() =>
    getReachableQueries().getAllByRole(role, { name, disabled: false }),
  );
  await act(async () => fireEvent.press(controls.at(-1)));
}

export const pressButton = (name) => pressControl("button", name);
export const pressTab = (name) => pressControl("tab", name);
export const acceptDisclaimer = () => pressControl("checkbox", "I understand the risk");

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function performAccessibilityAction(label, actionName) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, "accessibilityAction", { nativeEvent: { actionName } }));
}

export async function chooseDate(label, date) {
  await pressButton(new RegExp(`^${label},`));
  const { onValueChange } =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByLabelText(label).props;
  await act(async () => onValueChange({}, convertToLocalNoon(date)));
}

export async function choosePickerValue(label, value) {
  if (Platform.OS === "ios") await pressButton(new RegExp(`^${label},`));
  await act(async () => fireEvent(screen.getByLabelText(label), "valueChange", value));
}

export async function requestCode(email) {
  await typeText("Your email", email);
  await pressButton("Email me a code");
}

export async function signIn(email) {
  await requestCode(email);
  await typeText("6-digit code", await takeSignInCode(email));
}

export async function completeProfile(birthDate = "1990-04-12") {
  await typeText("Your name", "Zoé Lambert");
  await chooseDate("Date of birth", birthDate);
  await pressButton("Create my account");
}

export async function recordOwnShare() {
  await pressButton(/^I sent (my share|it again)/);
  await pressButton("I sent my share");
}
