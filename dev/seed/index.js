import { waitForOutbox } from "../backend/database.js";
import { seedFamilyTanda } from "./familyTanda.js";
import {
  seedCancelledPool,
  seedCompletedPool,
  seedDraft,
  seedImportedPool,
  seedThirtySeatPool,
} from "./otherPools.js";
import { seedPaymentMethods, seedUsers, setEmailsEnabled } from "./users.js";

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

  await waitForOutbox();
  await setEmailsEnabled(users, true);
}
