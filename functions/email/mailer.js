import { defineSecret, defineString } from "firebase-functions/params";
import nodemailer from "nodemailer";

import { SECOND_MS } from "../domain/durations.js";

// Shorter than the app's 15-second timeout, so that a sign-in failure reaches the user as a reason.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export const smtpUrl = defineSecret("SMTP_URL");
const mailFrom = defineString("MAIL_FROM");

/** @param message `{ to, subject, text, html }` */
export async function sendMail(message) {
  const transport = nodemailer.createTransport({
    url: smtpUrl.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ from: mailFrom.value(), ...message });
}
