import { appendFileSync, existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";

import { waitUntil } from "../backend/polling.js";
import { OUTPUT_DIRECTORY } from "../settings.js";

const MAIL_DIRECTORY = `${OUTPUT_DIRECTORY}/mail`;

function getInboxPath(address) {
  return `${MAIL_DIRECTORY}/${encodeURIComponent(address)}.jsonl`;
}

export function clearInboxes() {
  rmSync(MAIL_DIRECTORY, { recursive: true, force: true });
  mkdirSync(MAIL_DIRECTORY, { recursive: true });
}

export function saveEmail(address, email) {
  appendFileSync(getInboxPath(address), `${JSON.stringify(email)}\n`);
}

export function listEmails(address) {
  const path = getInboxPath(address);
  const lines = existsSync(path) ? readFileSync(path, "utf8").split("\n").slice(0, -1) : [];
  return lines.map((line) => JSON.parse(line));
}

export function waitForEmail(address, subjectPattern) {
  return waitUntil(
    () => listEmails(address).findLast(({ subject }) => subjectPattern.test(subject)),
    `an email to ${address} with subject ${subjectPattern}`,
  );
}

/** Returns the latest emailed code, and empties the inbox so that the next call waits for a new one. */
export async function takeSignInCode(address) {
  const findCode = () =>
    listEmails(address)
      .map(({ text }) => text.match(/^\d{6}$/m)?.[0])
      .findLast(Boolean);
  const code = await waitUntil(findCode, `a sign-in code for ${address}`);
  rmSync(getInboxPath(address));
  return code;
}
