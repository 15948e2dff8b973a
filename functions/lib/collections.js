import { getContributionId, getMembershipId, getRoundId } from "../domain/ids.js";
import { db } from "./firebase.js";

export const collections = {
  chatPrefs: db.collection("chatPrefs"),
  chatSummaries: db.collection("chatSummaries"),
  contributions: db.collection("contributions"),
  emails: db.collection("emails"),
  inviteCodes: db.collection("inviteCodes"),
  logEntries: db.collection("logEntries"),
  memberships: db.collection("memberships"),
  // Auth users without a users document: an unfinished sign-up or an interrupted deletion.
  pendingPurges: db.collection("pendingPurges"),
  pools: db.collection("pools"),
  rateLimits: db.collection("rateLimits"),
  reports: db.collection("reports"),
  rounds: db.collection("rounds"),
  signInCodes: db.collection("signInCodes"),
  swapRequests: db.collection("swapRequests"),
  users: db.collection("users"),
};

export function getUserRef(userId) {
  return collections.users.doc(userId);
}

export function getPoolRef(poolId) {
  return collections.pools.doc(poolId);
}

export function getMembershipRef(poolId, userId) {
  return collections.memberships.doc(getMembershipId(poolId, userId));
}

export function getRoundRef(poolId, roundIndex) {
  return collections.rounds.doc(getRoundId(poolId, roundIndex));
}

export function getContributionRef(contribution) {
  return collections.contributions.doc(getContributionId(contribution));
}

export function getMessagesRef(poolId) {
  return getPoolRef(poolId).collection("messages");
}
