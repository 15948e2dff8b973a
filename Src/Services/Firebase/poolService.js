import { MEMBERSHIP_STATUS } from "@rondara/functions/domain/constants";
import { getContributionId, getMembershipId } from "@rondara/functions/domain/ids";
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
} from "firebase/firestore";

import { openFeed } from "./feed";
import { readDocument, readDocuments, subscribeToDocument, subscribeToQuery } from "./snapshots";

const { APPROVED, REQUESTED, DECLINED, INVITED } = MEMBERSHIP_STATUS;

const LOG_PAGE_SIZE = 30;
const RECENT_SWAP_COUNT = 3;

export async function fetchPool({ firestore }, poolId) {
  return readDocument(await getDocFromServer(doc(firestore, "pools", poolId)));
}

/** The rules allow `includesApplicants` to the Captain only. */
export function subscribeToMemberships({ firestore }, { poolId, includesApplicants }, observer) {
  const statuses = includesApplicants ? [APPROVED, REQUESTED, DECLINED, INVITED] : [APPROVED];
  const membershipsQuery = query(
    collection(firestore, "memberships"),
    where("poolId", "==", poolId),
    where("status", "in", statuses),
  );
  return subscribeToQuery(membershipsQuery, observer);
}

function getMembershipRef(firestore, { poolId, userId }) {
  return doc(firestore, "memberships", getMembershipId(poolId, userId));
}

export function subscribeToMembership({ firestore }, membershipKey, observer) {
  return subscribeToDocument(getMembershipRef(firestore, membershipKey), observer);
}

export async function fetchMembership({ firestore }, membershipKey) {
  return readDocument(await getDocFromServer(getMembershipRef(firestore, membershipKey)));
}

function buildRoundQuery(firestore, { poolId, recipientUserId }) {
  return query(
    collection(firestore, "contributions"),
    where("poolId", "==", poolId),
    where("recipientUserId", "==", recipientUserId),
  );
}

export function subscribeToRoundContributions({ firestore }, roundKey, observer) {
  return subscribeToQuery(buildRoundQuery(firestore, roundKey), observer);
}

export async function fetchRoundContributions({ firestore }, roundKey) {
  return readDocuments(await getDocsFromServer(buildRoundQuery(firestore, roundKey)));
}

export function subscribeToContribution({ firestore }, contributionKey, observer) {
  return subscribeToDocument(
    doc(firestore, "contributions", getContributionId(contributionKey)),
    observer,
  );
}

export async function fetchPoolContributions({ firestore }, poolId) {
  const contributionsQuery = query(
    collection(firestore, "contributions"),
    where("poolId", "==", poolId),
  );
  return readDocuments(await getDocsFromServer(contributionsQuery));
}

export function subscribeToRecentSwaps({ firestore }, { poolId, userId }, observer) {
  const swapsQuery = query(
    collection(firestore, "swapRequests"),
    where("poolId", "==", poolId),
    where("participantIds", "array-contains", userId),
    orderBy("createdAt", "desc"),
    limit(RECENT_SWAP_COUNT),
  );
  return subscribeToQuery(swapsQuery, observer);
}

export function openLogFeed({ firestore }, poolId, observer) {
  const newestFirstQuery = query(
    collection(firestore, "logEntries"),
    where("poolId", "==", poolId),
    orderBy("at", "desc"),
  );
  return openFeed({ newestFirstQuery, pageSize: LOG_PAGE_SIZE, readItem: readDocument }, observer);
}
