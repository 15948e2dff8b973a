// Builds pools through the real callables. A pool fixture is `{ poolId, captain, members }`, with
// `members` in turn order.
import { randomUUID } from "node:crypto";

import { addCalendarDays, getCalendarDate } from "@rondara/functions/domain/dates";

import { callFunction } from "./callables.js";
import { listDocuments, readDocument } from "./database.js";
import { SAMPLE_NAMES } from "./sampleNames.js";
import { createTestUser, HOST_TIME_ZONE } from "./users.js";

export function getDateFromToday(dayCount) {
  return addCalendarDays(getCalendarDate(Date.now()), dayCount);
}

export function buildTerms(overrides = {}) {
  return {
    name: "Family Tanda",
    goal: null,
    currency: "USD",
    amount: 10000,
    frequency: "weekly",
    startDate: getDateFromToday(7),
    seats: 5,
    swapsRequireApproval: false,
    paperRoundCount: 0,
    ...overrides,
  };
}

export function buildCreatePoolInput(terms = {}) {
  return {
    poolId: randomUUID(),
    terms: buildTerms(terms),
    timeZone: HOST_TIME_ZONE,
    acceptedDisclaimer: true,
  };
}

export function readPool(poolId) {
  return readDocument(`pools/${poolId}`);
}

export function readMembership(poolId, user) {
  return readDocument(`memberships/${poolId}_${user.id}`);
}

export function listLogEntries(poolId, type) {
  return listDocuments("logEntries", { poolId, type });
}

/** Sequential, because the Functions emulator starts a new process for each concurrent call. */
export async function createTestUsers(userCount) {
  const users = [];
  for (const displayName of SAMPLE_NAMES.slice(0, userCount)) {
    users.push(await createTestUser(displayName));
  }
  return users;
}

export async function requestToJoin(poolId, user) {
  const { inviteCode } = await readPool(poolId);
  return callFunction(user, "joinByCode", { code: inviteCode, acceptedDisclaimer: true });
}

export function decideJoinRequest({ poolId, captain }, applicant, isApproved) {
  return callFunction(captain, "decideJoinRequest", {
    poolId,
    applicantId: applicant.id,
    isApproved,
  });
}

export async function createApplicant(poolId, displayName = "Omar Haddad") {
  const applicant = await createTestUser(displayName);
  await requestToJoin(poolId, applicant);
  return applicant;
}

/** The Captain defaults to the first member. */
export async function createDraftPool({ memberCount = 3, terms = {}, ...options } = {}) {
  const members = options.members ?? (await createTestUsers(memberCount));
  const captain = options.captain ?? members[0];
  const input = buildCreatePoolInput({ seats: Math.max(members.length, 5), ...terms });
  const { poolId } = input;

  await callFunction(captain, "createPool", input);
  for (const member of members.filter((user) => user !== captain)) {
    await requestToJoin(poolId, member);
    await decideJoinRequest({ poolId, captain }, member, true);
  }
  if (captain !== members[0]) {
    await callFunction(captain, "reorderTurns", { poolId, memberIds: members.map(({ id }) => id) });
  }
  return { poolId, captain, members };
}

export async function buildStartInput(poolId) {
  const { startDate, memberIds } = await readPool(poolId);
  return { poolId, startDate, expectedMemberIds: memberIds, acceptedDisclaimer: true };
}

export async function startPool({ poolId, captain }) {
  return callFunction(captain, "startPool", await buildStartInput(poolId));
}

export async function createActivePool(options) {
  const pool = await createDraftPool(options);
  await startPool(pool);
  return pool;
}

export function cancelPool({ poolId, captain }) {
  return callFunction(captain, "cancelPool", { poolId });
}

/** Returns `{ poolId, swapRequestId }`, the input of acceptSwap, declineSwap and cancelSwap. */
export async function requestSwap(poolId, fromUser, toUser, message = null) {
  const swap = { poolId, swapRequestId: randomUUID() };
  await callFunction(fromUser, "requestSwap", { ...swap, toUserId: toUser.id, message });
  return swap;
}
