import { listDocuments } from "../backend/database.js";
import { waitUntil } from "../backend/polling.js";
import { seedFamilyTanda } from "./familyTanda.js";
import {
  seedCancelledPool,
  seedCompletedPool,
  seedDraft,
  seedImportedPool,
  seedThirtySeatPool,
} from "./otherPools.js";
import { seedPaymentMethods, seedUsers, setEmailsEnabled } from "./users.js";

async function isOutboxDrained() {
  const emails = await listDocuments("emails");
  return emails.every(({ nextAttemptAt }) => nextAttemptAt === null);
}

export async function seedSampleData() {
  const users = await seedUsers();
  await setEmailsEnabled(users, false);
  await seedPaymentMethods(users);

  await seedCompletedPool(users);
  await seedCancelledPool(users);
  await seedFamilyTanda(users);
  await seedImportedPool(users);
  await seedThirtySeatPool(users);
  await seedDraft(users);

  await waitUntil(isOutboxDrained, "an empty email outbox");
  await setEmailsEnabled(users, true);
}
