import { getMembershipId } from "@rondara/functions/domain/ids";
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from "firebase/firestore";

import { applyTimeout, isPermissionDenied } from "../../Utils/errors";
import { openFeed } from "./feed";
import { readDocuments, subscribeToQuery, subscribeToSnapshots } from "./snapshots";

const MESSAGE_PAGE_SIZE = 50;

function getMessageRef(firestore, { poolId, id }) {
  return doc(firestore, "pools", poolId, "messages", id);
}

function readMessage(snapshot) {
  const message = snapshot.data({ serverTimestamps: "estimate" });
  return {
    ...message,
    id: snapshot.id,
    sentAt: message.sentAt.toMillis(),
    isDelivered: !snapshot.metadata.hasPendingWrites,
  };
}

function buildSummariesQuery(firestore, { userId, listedAfter }) {
  return query(
    collection(firestore, "chatSummaries"),
    where("memberIds", "array-contains", userId),
    where("listedUntil", ">", listedAfter),
  );
}

function buildRecentPrefsQuery(firestore, { userId, readAfter }) {
  return query(
    collection(firestore, "chatPrefs"),
    where("userId", "==", userId),
    where("lastReadAt", ">", readAfter),
  );
}

/** A query, because the rules deny a read by id of a document that does not exist. */
function buildMuteQuery(firestore, { userId, poolId }) {
  return query(
    collection(firestore, "chatPrefs"),
    where("userId", "==", userId),
    where("poolId", "==", poolId),
    where("muted", "==", true),
  );
}

export function subscribeToChatSummaries({ firestore }, parameters, observer) {
  return subscribeToQuery(buildSummariesQuery(firestore, parameters), observer);
}

export function subscribeToRecentChatPrefs({ firestore }, parameters, observer) {
  return subscribeToQuery(buildRecentPrefsQuery(firestore, parameters), observer);
}

export function subscribeToIsMuted({ firestore }, chatKey, observer) {
  return subscribeToSnapshots(buildMuteQuery(firestore, chatKey), ({ empty }) => !empty, observer);
}

export async function fetchIsMuted({ firestore }, chatKey) {
  return !(await getDocsFromServer(buildMuteQuery(firestore, chatKey))).empty;
}

export async function fetchChatState({ firestore }, parameters) {
  return {
    summaries: readDocuments(await getDocsFromServer(buildSummariesQuery(firestore, parameters))),
    prefs: readDocuments(await getDocsFromServer(buildRecentPrefsQuery(firestore, parameters))),
  };
}

export function openMessageFeed({ firestore }, poolId, observer) {
  const newestFirstQuery = query(
    collection(firestore, "pools", poolId, "messages"),
    orderBy("sentAt", "desc"),
  );
  return openFeed(
    { newestFirstQuery, pageSize: MESSAGE_PAGE_SIZE, readItem: readMessage },
    observer,
  );
}

/** Returns null when the message does not exist. */
export async function fetchMessage({ firestore }, messageKey) {
  const snapshot = await getDocFromServer(getMessageRef(firestore, messageKey));
  return snapshot.exists() ? readMessage(snapshot) : null;
}

export async function sendMessage(firebase, { id, poolId, senderId, text }) {
  const messageRef = getMessageRef(firebase.firestore, { poolId, id });
  try {
    await applyTimeout(setDoc(messageRef, { poolId, senderId, text, sentAt: serverTimestamp() }));
  } catch (error) {
    // The rules deny a retry of a message that an earlier attempt delivered.
    const isAlreadyDelivered =
      isPermissionDenied(error) && (await fetchMessage(firebase, { poolId, id }));
    if (!isAlreadyDelivered) throw error;
  }
}

/** @param prefs `{ poolId, userId }` with `muted`, `lastReadAt` or both. */
export function saveChatPrefs({ firestore }, prefs) {
  const prefsRef = doc(firestore, "chatPrefs", getMembershipId(prefs.poolId, prefs.userId));
  return setDoc(prefsRef, prefs, { merge: true });
}

/** Returns false when the rules deny the report, as they do for a second one of a message. */
export async function reportMessage({ firestore }, report) {
  const reportId = `${report.poolId}_${report.messageId}_${report.reporterId}`;
  try {
    await applyTimeout(
      setDoc(doc(firestore, "reports", reportId), { ...report, at: serverTimestamp() }),
    );
    return true;
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    return false;
  }
}
