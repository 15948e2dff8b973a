import { isAdult } from "../domain/age.js";
import { DomainError, REASON } from "../domain/errors.js";
import { MIN_AGE_YEARS } from "../domain/limits.js";
import { newProfileSchema, validateInput } from "../domain/schemas.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { collections, getUserRef } from "../lib/collections.js";
import { db } from "../lib/firebase.js";
import { languageSchema, timeZoneSchema } from "../lib/inputSchemas.js";
import { getToday } from "../lib/timeZones.js";
import { assertUserExists } from "../lib/users.js";
import { deleteAuthUser, findAuthUser } from "./authUsers.js";

const DEFAULT_USER_FIELDS = {
  lockEnabled: false,
  emailEnabled: true,
  reminderLeadDays: 2,
  blockedUserIds: [],
  paymentMethods: [],
  isChatSuspended: false,
};

const inputSchema = newProfileSchema
  .shape({ locale: languageSchema, timeZone: timeZoneSchema })
  .required();

export const completeProfile = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const profile = validateInput(inputSchema, request.data);
  const authUser = await findAuthUser({ uid: userId });
  assertUserExists(authUser?.emailVerified ? authUser : null);

  const hasAccount = await db.runTransaction(async (transaction) => {
    const existingUser = await transaction.get(getUserRef(userId));
    if (existingUser.exists) return true;

    const now = Date.now();
    if (!isAdult(profile.birthDate, getToday(now, profile.timeZone))) return false;

    const user = { ...DEFAULT_USER_FIELDS, ...profile, email: authUser.email, createdAt: now };
    transaction.create(getUserRef(userId), user);
    transaction.delete(collections.pendingPurges.doc(userId));
    return true;
  });

  if (!hasAccount) {
    await deleteAuthUser(userId);
    await collections.pendingPurges.doc(userId).delete();
    throw new DomainError(REASON.UNDERAGE, `birthDate must be ${MIN_AGE_YEARS} or more years ago`);
  }
});
