import { disputeShare, getShare, sendShare } from "../../dev/backend/contributions.js";
import {
  cancelPool,
  createApplicant,
  createDraftPool,
  decideJoinRequest,
  requestSwap,
  startPool,
} from "../../dev/backend/pools.js";
import { createTestUser } from "../../dev/backend/users.js";
import { waitForEmail } from "../../dev/mail/inbox.js";

const users = {};

beforeAll(async () => {
  const pool = await createDraftPool();
  const share = getShare(pool, { payerIndex: 1, roundIndex: 0 });
  Object.assign(users, {
    captain: pool.captain,
    member: share.payer,
    applicant: await createApplicant(pool.poolId),
  });

  await decideJoinRequest(pool, users.applicant, false);
  await startPool(pool);
  await requestSwap(pool.poolId, pool.members[2], users.member);
  await sendShare(share);
  await disputeShare(share);
  await cancelPool(pool);
});

it.each([
  ["captain", "Omar Haddad asks to join Family Tanda"],
  ["applicant", "Your request to join Family Tanda"],
  ["member", "You are in Family Tanda"],
  ["member", "Family Tanda has started"],
  ["member", "Luis Ortega asks to swap turns"],
  ["member", "Maya Torres has not received your share"],
  ["member", "Family Tanda was cancelled"],
])("emails the %s: %s", async (role, subject) => {
  expect(await waitForEmail(users[role].email, new RegExp(subject))).toMatchObject({ subject });
});

it("writes in the recipient's language", async () => {
  const captain = await createTestUser("Rosa Jiménez", { locale: "es", country: "MX" });
  const { poolId } = await createDraftPool({ members: [captain], terms: { name: "جمعية" } });

  await createApplicant(poolId, "Zoé");

  expect(await waitForEmail(captain.email, /Zoé/)).toMatchObject({
    subject: "Zoé pide unirse a \u2068جمعية\u2069",
  });
});
