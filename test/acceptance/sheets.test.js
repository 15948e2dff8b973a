import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { createActivePool } from "../../dev/backend/pools";
import { renderPool } from "../support/native/renderApp";
import { pressButton, typeText } from "../support/native/userActions";

beforeEach(async () => {
  await renderPool((await createActivePool()).members[1]);
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  await pressButton(/^I sent my share/);
  await typeText("Note", "Left it with Ana");
  const [, handleBackPress] = addBackListener.mock.lastCall;
  await act(async () => handleBackPress());
});

it("closes on the hardware back button", () => {
  expect(screen.queryByTestId("sheet")).toBeNull();
});

it("restores the typed note when it opens again", async () => {
  await pressButton(/^I sent my share/);

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Left it with Ana");
});
