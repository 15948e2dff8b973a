import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";

import { collections } from "../../functions/lib/collections.js";
import { DOCUMENTS, listAllowedRoles, setUpRulesEnvironment } from "./rulesEnvironment.js";

const MEMBERS = ["owner", "captain", "member"];

const ACCESS = [
  { path: "users/owner", readers: ["owner"], updaters: ["owner"] },
  { path: "chatPrefs/pool_owner", readers: ["owner"], updaters: ["owner"] },
  { path: "pools/pool", readers: MEMBERS },
  { path: "pools/pool/messages/message", readers: MEMBERS },
  // An approved membership holds the member's payment details.
  { path: "memberships/pool_owner", readers: MEMBERS },
  { path: "memberships/pool_applicant", readers: ["captain", "applicant"] },
  { path: "memberships/pool_removed", readers: ["captain", "removed"] },
  { path: "rounds/pool_0", readers: MEMBERS },
  { path: "contributions/share", readers: MEMBERS },
  { path: "swapRequests/swap", readers: MEMBERS },
  { path: "logEntries/entry", readers: MEMBERS },
  { path: "chatSummaries/pool", readers: MEMBERS },
  { path: "reports/pool_message_member" },
  { path: "inviteCodes/K7M2QX9P" },
  { path: "signInCodes/hash" },
  { path: "rateLimits/invite_owner" },
  { path: "pendingPurges/owner" },
  { path: "emails/email" },
];

setUpRulesEnvironment();

it("covers every collection that the server uses", () => {
  const coveredNames = new Set(ACCESS.map(({ path }) => path.split("/")[0]));

  expect([...coveredNames].sort()).toEqual(Object.keys(collections).sort());
});

describe.each(ACCESS)("$path", ({ path, readers = [], updaters = [] }) => {
  it(`is readable by [${readers}]`, async () => {
    expect(await listAllowedRoles((db) => getDocFromServer(doc(db, path)))).toEqual(readers);
  });

  it(`is updatable by [${updaters}]`, async () => {
    expect(await listAllowedRoles((db) => setDoc(doc(db, path), DOCUMENTS[path]))).toEqual(
      updaters,
    );
  });

  it("cannot be copied to a new id", async () => {
    expect(await listAllowedRoles((db) => setDoc(doc(db, `${path}2`), DOCUMENTS[path]))).toEqual(
      [],
    );
  });

  it("cannot be deleted", async () => {
    expect(await listAllowedRoles((db) => deleteDoc(doc(db, path)))).toEqual([]);
  });

  it.each([{ moderator: true }, { captainId: "owner" }])(
    "does not accept the role field %j",
    async (fields) => {
      expect(await listAllowedRoles((db) => updateDoc(doc(db, path), fields))).toEqual([]);
    },
  );
});

it.each([
  ["users", [], []],
  ["pools", [], []],
  ["pools", [["memberIds", "array-contains", "owner"]], ["owner"]],
  ["memberships", [["poolId", "==", "pool"]], ["captain"]],
  [
    "memberships",
    [
      ["poolId", "==", "pool"],
      ["status", "==", "approved"],
    ],
    MEMBERS,
  ],
  ["contributions", [["recipientUserId", "==", "captain"]], ["captain"]],
  ["logEntries", [["poolId", "==", "pool"]], MEMBERS],
])("allows a query on %s with %j to %j", async (collectionPath, filters, expectedRoles) => {
  const runQuery = (db) =>
    getDocsFromServer(
      query(collection(db, collectionPath), ...filters.map((filter) => where(...filter))),
    );

  expect(await listAllowedRoles(runQuery)).toEqual(expectedRoles);
});
