import { profileSchema, validateInput } from "../domain/schemas.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { getUserRef } from "../lib/collections.js";
import { db } from "../lib/firebase.js";
import { getUser } from "../lib/users.js";
import { getNameCopies, writeNameCopies } from "./userPools.js";

export const updateProfile = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const profile = validateInput(profileSchema.required(), request.data);

  await db.runTransaction(async (transaction) => {
    const user = await getUser(transaction, userId);
    if (profile.displayName !== user.displayName) {
      const nameCopies = await getNameCopies(transaction, userId);
      writeNameCopies(transaction, nameCopies, profile.displayName);
    }
    transaction.update(getUserRef(userId), profile);
  });
});
