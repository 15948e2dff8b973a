// Each query spans all of the user's pools, so the number of listeners is constant.
import { CONTRIBUTION_STATUS } from "@rondara/functions/domain/constants";
import { UNDECIDED_SWAP_STATUSES } from "@rondara/functions/domain/swaps";
import { collection, query, where } from "firebase/firestore";

import { subscribeToQuery } from "./snapshots";

export function subscribeToPools({ firestore }, { userId, listedAfter }, observer) {
  const poolsQuery = query(
    collection(firestore, "pools"),
    where("memberIds", "array-contains", userId),
    where("listedUntil", ">", listedAfter),
  );
  return subscribeToQuery(poolsQuery, observer);
}

export function subscribeToOwnMemberships({ firestore }, { userId, listedAfter }, observer) {
  const membershipsQuery = query(
    collection(firestore, "memberships"),
    where("userId", "==", userId),
    where("listedUntil", ">", listedAfter),
  );
  return subscribeToQuery(membershipsQuery, observer);
}

/** `minDueDate` excludes the shares that stayed unconfirmed in pools cancelled long ago. */
export function subscribeToIncomingContributions({ firestore }, { userId, minDueDate }, observer) {
  const contributionsQuery = query(
    collection(firestore, "contributions"),
    where("recipientUserId", "==", userId),
    where("status", "==", CONTRIBUTION_STATUS.SENT),
    where("dueDate", ">=", minDueDate),
  );
  return subscribeToQuery(contributionsQuery, observer);
}

export function subscribeToUndecidedSwaps({ firestore }, { userId, expiresAfter }, observer) {
  const swapsQuery = query(
    collection(firestore, "swapRequests"),
    where("participantIds", "array-contains", userId),
    where("status", "in", UNDECIDED_SWAP_STATUSES),
    where("expiresAt", ">", expiresAfter),
  );
  return subscribeToQuery(swapsQuery, observer);
}
