export function getMembershipId(poolId, userId) {
  return `${poolId}_${userId}`;
}

export function getRoundId(poolId, roundIndex) {
  return `${poolId}_${roundIndex}`;
}

/**
 * A member pays each other member exactly once, so the pair identifies a contribution. A swap
 * changes its round and never its id, so a queued action cannot reach a different recipient.
 */
export function getContributionId({ poolId, recipientUserId, payerUserId }) {
  return `${poolId}_${recipientUserId}_${payerUserId}`;
}
