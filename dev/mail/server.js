// An SMTP server that delivers nothing. It saves each email, and prints it when PRINT_EMAILS is set.
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { LOOPBACK_HOST, PORTS } from "../settings.js";
import { clearInboxes, saveEmail } from "./inbox.js";

async function captureEmail(stream, session) {
  const { subject, text, html } = await simpleParser(stream);
  for (const { address } of session.envelope.rcptTo) {
    saveEmail(address, { subject, text, html });
    if (process.env.PRINT_EMAILS) {
      console.log(`\nEmail to ${address}: ${subject}\n${text.trim().replace(/^/gm, "  | ")}`);
    }
  }
}

clearInboxes();
new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  onData(stream, session, callback) {
    captureEmail(stream, session).then(() => callback(), callback);
  },
}).listen(PORTS.smtp, LOOPBACK_HOST);
