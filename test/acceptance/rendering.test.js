import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { getShare, sendShare } from "../../dev/backend/contributions";
import { createActivePool } from "../../dev/backend/pools";
import * as contributionHooks from "../../Src/Hooks/useContributions";
import { renderPool } from "../support/native/renderApp";
import { expectText } from "../support/native/screenAssertions";
import { pressButton, typeText } from "../support/native/userActions";

it("renders only the row of the contribution that changed", async () => {
  const pool = await createActivePool({ memberCount: 5 });
  await sendShare(getShare(pool, { payerIndex: 4, roundIndex: 0 }), { note: "First" });
  await renderPool(pool.members[1]);
  await expectText("“First”");
  const useContribution = jest.spyOn(contributionHooks, "useContribution");

  await act(() => sendShare(getShare(pool, { payerIndex: 2, roundIndex: 0 }), { note: "Second" }));

  await expectText("“Second”");
  const renderedPayerIds = useContribution.mock.calls.map(([key]) => key.payerUserId);
  expect([...new Set(renderedPayerIds)]).toEqual([pool.members[2].id]);
});

describe("after the hardware back button on a sheet", () => {
  beforeEach(async () => {
    await renderPool((await createActivePool()).members[1]);
    const addBackListener = jest.spyOn(BackHandler, "addEventListener");
    await pressButton(/^I sent my share/);
    await typeText("Note", "Left it with Ana");
    const [, handleBackPress] = addBackListener.mock.lastCall;
    await act(async () => handleBackPress());
  });

  it("has closed the sheet", () => {
    expect(screen.queryByTestId("sheet")).toBeNull();
  });

  it("restores the typed note when the sheet opens again", async () => {
    await pressButton(/^I sent my share/);

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Left it with Ana");
  });
});
