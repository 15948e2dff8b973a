import { act } from "@testing-library/react-native";

import { getShare, readContribution } from "../../dev/backend/contributions";
import { mergeDocuments } from "../../dev/backend/database";
import { createActivePool } from "../../dev/backend/pools";
import * as homeService from "../../Src/Services/Firebase/homeService";
import { interceptFetch, restoreFetch } from "../support/native/network";
import { renderHome } from "../support/native/renderApp";
import { expectStoredFields, expectText } from "../support/native/screenAssertions";
import { pressButton, recordOwnShare } from "../support/native/userActions";

const subscribeToPools = jest.spyOn(homeService, "subscribeToPools");

// React logs each error that reaches a boundary.
beforeAll(() => jest.spyOn(console, "error").mockImplementation(() => {}));

it("keeps sending the queue after a render error", async () => {
  const share = getShare(await createActivePool(), { payerIndex: 1, roundIndex: 0 });
  await renderHome(share.payer);
  interceptFetch(/applyContributionAction/, () => Promise.reject(new Error("dropped")));
  await recordOwnShare();

  await act(() => mergeDocuments("pools", [{ id: share.poolId, currency: "corrupt" }]));
  await expectText("1 change is still saved on this phone and will sync.");
  restoreFetch();

  await expectStoredFields(() => readContribution(share), { status: "sent" });
});

it("subscribes again when the user retries after a failed listener", async () => {
  await renderHome((await createActivePool()).captain);
  const [, , observer] = subscribeToPools.mock.lastCall;
  await act(async () => observer.onError(new Error("failed-precondition")));

  await pressButton("Try again");

  await expectText("Family Tanda");
  expect(subscribeToPools).toHaveBeenCalledTimes(2);
});
