import { arrayRemove, arrayUnion, doc, getDocFromServer, updateDoc } from "firebase/firestore";

import { readDocument, subscribeToDocument } from "./snapshots";

export function subscribeToProfile({ firestore }, { userId }, observer) {
  return subscribeToDocument(doc(firestore, "users", userId), observer);
}

export async function fetchProfile({ firestore }, userId) {
  return readDocument(await getDocFromServer(doc(firestore, "users", userId)));
}

export function updateSettings({ firestore }, userId, settings) {
  return updateDoc(doc(firestore, "users", userId), settings);
}

export function setUserBlocked(firebase, userId, { blockedUserId, isBlocked }) {
  const blockedUserIds = isBlocked ? arrayUnion(blockedUserId) : arrayRemove(blockedUserId);
  return updateSettings(firebase, userId, { blockedUserIds });
}
