import { array, object } from "yup";

import { MEMBERSHIP_STATUS, PAYMENT_METHOD_TYPES } from "../domain/constants.js";
import { paymentMethodSchema, validateInput } from "../domain/schemas.js";
import { defineCallable, requireUserId } from "../lib/callable.js";
import { collections, getUserRef } from "../lib/collections.js";
import { db } from "../lib/firebase.js";
import { getUser } from "../lib/users.js";
import { getUserMemberships } from "./userPools.js";

function hasUniqueTypes(paymentMethods) {
  return new Set(paymentMethods.map((method) => method?.type)).size === paymentMethods.length;
}

const inputSchema = object({
  paymentMethods: array(paymentMethodSchema.required())
    .required()
    .max(PAYMENT_METHOD_TYPES.length)
    .test("unique", hasUniqueTypes),
}).required();

/** The server sets `updatedAt`, so whoever changes the details cannot hide the change from payers. */
function addUpdateTime(method, storedMethods) {
  const unchanged = storedMethods.find(
    ({ type, details }) => type === method.type && details === method.details,
  );
  return unchanged ?? { ...method, updatedAt: Date.now() };
}

export const savePaymentMethods = defineCallable(async (request) => {
  const userId = requireUserId(request);
  const input = validateInput(inputSchema, request.data);

  await db.runTransaction(async (transaction) => {
    const user = await getUser(transaction, userId);
    const memberships = await getUserMemberships(transaction, userId);

    const paymentMethods = input.paymentMethods.map((method) =>
      addUpdateTime(method, user.paymentMethods),
    );
    transaction.update(getUserRef(userId), { paymentMethods });
    for (const { id } of memberships.filter(
      ({ status }) => status === MEMBERSHIP_STATUS.APPROVED,
    )) {
      transaction.update(collections.memberships.doc(id), { paymentMethods });
    }
  });
});
