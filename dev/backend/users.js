import { randomUUID } from "node:crypto";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../settings.js";
import { callFunction } from "./callables.js";

const AUTH_API_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1`;
const ACCOUNTS_PATH = `projects/${PROJECT_ID}/accounts`;

export const HOST_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

async function callAuthEmulator(path, body) {
  const response = await fetch(`${AUTH_API_URL}/${path}`, {
    method: "POST",
    headers: { "Content-Type": "application/json", Authorization: "Bearer owner" },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`Auth emulator refused ${path}: ${await response.text()}`);
  return response.json();
}

/** The Auth emulator accepts unsigned JSON as a custom token. */
export function createCustomToken(userId) {
  return JSON.stringify({ uid: userId });
}

async function signInAuthUser(userId, email) {
  const { idToken } = await callAuthEmulator("accounts:signInWithCustomToken", {
    token: createCustomToken(userId),
  });
  return { id: userId, email, idToken };
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns `{ id, email, idToken }`, or null when no auth user has `email`. */
export async function findAuthUser(email) {
  const { users } = await callAuthEmulator(`${ACCOUNTS_PATH}:lookup`, { email: [email] });
  return users ? signInAuthUser(users[0].localId, email) : null;
}

/** Creates a signed-in user who has no profile yet. */
export async function createAuthUser(email = createUniqueEmail(), userId = undefined) {
  const account = { email, emailVerified: true, localId: userId };
  const { localId } = await callAuthEmulator(ACCOUNTS_PATH, account);
  return signInAuthUser(localId, email);
}

export function buildProfile(overrides = {}) {
  return {
    displayName: "Maya Torres",
    birthDate: "1990-04-12",
    country: "US",
    locale: "en",
    timeZone: HOST_TIME_ZONE,
    ...overrides,
  };
}

export async function createTestUser(displayName, { id, email, ...profile } = {}) {
  const user = await createAuthUser(email, id);
  await callFunction(user, "completeProfile", buildProfile({ displayName, ...profile }));
  return { ...user, displayName };
}

export function grantModeratorClaim(user) {
  return callAuthEmulator(`${ACCOUNTS_PATH}:update`, {
    localId: user.id,
    customAttributes: JSON.stringify({ moderator: true }),
  });
}
