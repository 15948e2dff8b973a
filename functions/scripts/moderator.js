// Operator's command. It uses Application Default Credentials and GOOGLE_CLOUD_PROJECT.
import { emailSchema, validateInput } from "../domain/schemas.js";
import { setModeratorClaim } from "../moderation/moderators.js";

const [command, emailText] = process.argv.slice(2);

if (!["grant", "revoke"].includes(command) || !emailText) {
  console.error("Usage: node functions/scripts/moderator.js <grant|revoke> <email>");
  process.exit(2);
}

try {
  const email = validateInput(emailSchema, emailText);
  await setModeratorClaim(email, command === "grant");
  console.log(`moderator claim of ${email} is now ${command === "grant"}`);
} catch (error) {
  console.error(`Cannot ${command} the moderator claim for ${emailText}: ${error.message}`);
  process.exit(1);
}
