import { act } from "@testing-library/react-native";
import { getShare, sendShare } from "../../dev/backend/contributions";
import { createActivePool } from "../../dev/backend/pools";
import * as contributionHooks from "../../Src/Hooks/useContributions";
import { renderPool } from "../support/native/renderApp";
import { expectText } from "../support/native/screenAssertions";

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
