import { randomUUID } from "node:crypto";

import { mergeDocuments, readDocument } from "./database.js";
import { waitUntil } from "./polling.js";

/** @param messages `{ sender, text, sentAt? }` entries. Returns their ids. */
export async function addMessages(poolId, messages) {
  const documents = messages.map(({ sender, text, sentAt = Date.now() }) => ({
    id: randomUUID(),
    poolId,
    senderId: sender.id,
    text,
    sentAt: new Date(sentAt),
  }));
  await mergeDocuments(`pools/${poolId}/messages`, documents);
  return documents.map(({ id }) => id);
}

/** Awaits each message's trigger, because the emulator starts a process for each concurrent one. */
export async function addMessagesSerially(poolId, messages) {
  for (const message of messages) {
    const [messageId] = await addMessages(poolId, [message]);
    const isSummarized = async () =>
      JSON.stringify(await readDocument(`chatSummaries/${poolId}`)).includes(messageId);
    await waitUntil(isSummarized, `message ${messageId} in the chat summary`);
  }
}

/** Returns the report's id, after the server has opened the report. */
export async function addReport({ poolId, messageId, reporter, reason }) {
  const id = `${poolId}_${messageId}_${reporter.id}`;
  await mergeDocuments("reports", [
    { id, poolId, messageId, reporterId: reporter.id, reason, at: new Date() },
  ]);
  await waitUntil(
    async () => (await readDocument(`reports/${id}`)).status,
    `status of report ${id}`,
  );
  return id;
}
