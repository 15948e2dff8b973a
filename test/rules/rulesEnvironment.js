import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, setDoc, setLogLevel } from "firebase/firestore";

const ROLES = [
  "owner",
  "captain",
  "member",
  "applicant",
  "removed",
  "moderator",
  "outsider",
  "signedOut",
];

const MEMBER_IDS = ["captain", "owner", "member", "suspended", "deleted"];
const USER = {
  email: "owner@example.com",
  displayName: "Owner",
  birthDate: "1990-04-12",
  locale: "en",
  timeZone: "UTC",
  lockEnabled: false,
  emailEnabled: true,
  reminderLeadDays: 2,
  blockedUserIds: [],
  paymentMethods: [],
  isChatSuspended: false,
};

// "owner" is an approved member, and the user to whom each personal document belongs.
export const DOCUMENTS = {
  ...Object.fromEntries(ROLES.map((role) => [`users/${role}`, USER])),
  "users/suspended": { ...USER, isChatSuspended: true },
  "pools/pool": { captainId: "captain", memberIds: MEMBER_IDS },
  "pools/pool/messages/message": { poolId: "pool", senderId: "owner", text: "Hello" },
  "pools/other": { captainId: "outsider", memberIds: ["outsider"] },
  "pools/other/messages/foreign": { poolId: "other", senderId: "outsider", text: "Hello" },
  "memberships/pool_owner": {
    poolId: "pool",
    userId: "owner",
    status: "approved",
    paymentMethods: [{ type: "zelle", details: "owner@example.com" }],
  },
  "memberships/pool_applicant": { poolId: "pool", userId: "applicant", status: "requested" },
  "memberships/pool_removed": { poolId: "pool", userId: "removed", status: "removed" },
  "rounds/pool_0": { poolId: "pool", recipientUserId: "owner" },
  "contributions/share": { poolId: "pool", payerUserId: "owner", recipientUserId: "captain" },
  "swapRequests/swap": { poolId: "pool", participantIds: ["owner", "captain"] },
  "logEntries/entry": { poolId: "pool", actorUserId: "captain" },
  "chatSummaries/pool": { memberIds: MEMBER_IDS },
  "chatPrefs/pool_owner": { poolId: "pool", userId: "owner", muted: false },
  "reports/pool_message_member": { poolId: "pool", reporterId: "member" },
  "inviteCodes/K7M2QX9P": { poolId: "pool" },
  "signInCodes/hash": { attemptCount: 0 },
  "rateLimits/invite_owner": { count: 1 },
  "pendingPurges/owner": { expiresAt: 1 },
  "emails/email": { recipientUserIds: ["owner"] },
};

let environment;

/** Registers hooks that load firestore.rules, and store DOCUMENTS before each test. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs each denied write, which is the expected result of most of these tests.
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: "demo-rondara-rules",
      firestore: { rules: readFileSync("firestore.rules", "utf8") },
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all(
        Object.entries(DOCUMENTS).map(([path, data]) => setDoc(doc(firestore, path), data)),
      );
    });
  });

  afterAll(() => environment.cleanup());
}

const clients = new Map();

function getClient(role) {
  if (!clients.has(role)) {
    const context =
      role === "signedOut"
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role, { moderator: role === "moderator" });
    clients.set(role, context.firestore());
  }
  return clients.get(role);
}

export async function isAllowed(role, sendRequest) {
  try {
    await sendRequest(getClient(role), role);
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}

export async function listAllowedRoles(sendRequest) {
  const allowedRoles = [];
  for (const role of ROLES) {
    if (await isAllowed(role, sendRequest)) allowedRoles.push(role);
  }
  return allowedRoles;
}
