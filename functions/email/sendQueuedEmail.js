import { onDocumentCreated } from "firebase-functions/firestore";

import { deliverEmail } from "./delivery.js";
import { sendMail, smtpUrl } from "./mailer.js";

/** Makes the first delivery attempt. sendDueReminders makes the later ones. */
export const sendQueuedEmail = onDocumentCreated(
  { document: "emails/{emailId}", secrets: [smtpUrl], timeoutSeconds: 540 },
  (event) => deliverEmail(event.data.ref, { now: Date.now(), sendMail }),
);
