import { act, screen } from "@testing-library/react-native";

import { backdatePool } from "../../dev/backend/backdating";
import { callFunction } from "../../dev/backend/callables";
import {
  createApplicant,
  createDraftPool,
  decideJoinRequest,
  getDateFromToday,
  readMembership,
  readPool,
} from "../../dev/backend/pools";
import { renderPool } from "../support/native/renderApp";
import { expectNoText, expectStoredFields, expectText } from "../support/native/screenAssertions";
import {
  acceptDisclaimer,
  performAccessibilityAction,
  pressButton,
  pressTab,
  typeText,
} from "../support/native/userActions";

let pool;

const readDraft = () => readPool(pool.poolId);

beforeEach(async () => {
  pool = await createDraftPool();
});

describe("the Captain", () => {
  beforeEach(() => renderPool(pool.captain));

  it("moves a turn twice with the screen reader action", async () => {
    const [maya, amara, luis] = pool.members;

    await performAccessibilityAction("Reorder Luis Ortega", "moveUp");
    await performAccessibilityAction("Reorder Luis Ortega", "moveUp");

    await expectStoredFields(readDraft, { memberIds: [luis.id, maya.id, amara.id] });
  });

  it("finds a draw in the log", async () => {
    await pressButton("Draw at random");
    await pressButton("Draw now");

    await pressTab("Log");

    await expectText("Maya Torres drew the turn order at random.");
  });

  it("removes a member", async () => {
    await pressButton("Remove Luis Ortega");
    await pressButton("Remove");

    await expectText("2 of 5");
  });

  it("finds the previous value of an edited term in the log", async () => {
    await pressButton("Pool options");
    await pressButton("Edit terms");
    await pressButton("Continue");
    await typeText("Amount per person", "75");
    await pressButton("Continue");
    await pressButton("Continue");
    await pressButton("Save changes");

    await pressTab("Log");

    await expectText(/Each person pays: from \$100 to \$75/);
  });

  it("sees the invite link", async () => {
    await pressButton("Invite");

    await expectText(`https://invite.example.com/join/${(await readDraft()).inviteCode}`);
  });

  it("reopens closed invites", async () => {
    await pressButton("Invite");
    await pressButton("Close invites");

    await pressButton("Reopen invites");

    await expectText("Share invite link");
  });

  it("sees the pot for the actual members before starting", async () => {
    await pressButton("Start with 3 members");

    await expectText("$200 from the others, plus your own $100");
  });
});

it("shares the invite as an https link", async () => {
  const { sharing } = await renderPool(pool.captain);
  await pressButton("Invite");

  await pressButton("Share invite link");

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/\nhttps:\/\/invite\.example\.com\/join\/\w{8}$/),
  );
});

it("starts on a new date when the planned one has passed", async () => {
  await backdatePool(pool.poolId, 10);
  await renderPool(pool.captain);
  await pressButton("Start with 3 members");
  await expectText(/has passed\. Choose a new one/);

  await acceptDisclaimer();
  await pressButton("Start the pool");

  await expectStoredFields(readDraft, { status: "active", startDate: getDateFromToday(7) });
});

it("approves an applicant who was declined earlier", async () => {
  await decideJoinRequest(pool, await createApplicant(pool.poolId), false);
  await renderPool(pool.captain);

  await pressButton("Approve");

  await expectText("4 of 5");
});

it("offers no Captain control to a member", async () => {
  await renderPool(pool.members[1]);

  expect(screen.queryAllByRole("button", { name: /^(Reorder|Remove|Draw|Start with)/ })).toEqual(
    [],
  );
});

it("takes the draft off Home when a member leaves", async () => {
  await renderPool(pool.members[1]);
  await pressButton("Pool options");
  await pressButton("Leave pool");

  await pressButton("Leave pool");

  await expectNoText("Family Tanda");
});

it("withdraws a join request", async () => {
  const applicant = await createApplicant(pool.poolId);
  await renderPool(applicant);
  await pressButton("Withdraw request");

  await pressButton("Withdraw request");

  await expectStoredFields(() => readMembership(pool.poolId, applicant), { status: "left" });
});

it.each([
  [true, "Turn order"],
  [false, "Request declined"],
])("answers isApproved=%s on the waiting screen with %j", async (isApproved, expectedText) => {
  const applicant = await createApplicant(pool.poolId);
  await renderPool(applicant);

  await act(() => decideJoinRequest(pool, applicant, isApproved));

  await expectText(expectedText);
});

it("tells a member who is removed while the pool is open", async () => {
  const { poolId, captain, members } = pool;
  await renderPool(members[1], "Chat");

  await act(() => callFunction(captain, "removeMember", { poolId, memberId: members[1].id }));

  await expectText("You were removed");
});
