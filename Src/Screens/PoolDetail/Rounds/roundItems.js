import { isRoundSettled } from "@rondara/functions/domain/rounds";

/** Settled rounds are hidden up to the one before the current, so the list opens near it. */
export function listHiddenRounds(rounds, currentRound) {
  const earlierRounds = rounds.filter(
    (round) => isRoundSettled(round) && round.index < currentRound?.index - 1,
  );
  // A single round takes no more room than the button that would reveal it.
  return earlierRounds.length > 1 ? earlierRounds : [];
}

/** Flattens a round into list items: its header, then one row per payer with the user first. */
export function buildRoundItems({ memberIds, userId }, round, isExpanded) {
  const header = { type: "round", key: `round-${round.index}`, round, isExpanded };
  if (!isExpanded) return [header];

  const payerIds = [...new Set([userId, ...memberIds])].filter(
    (id) => id !== round.recipientUserId,
  );
  const rows = payerIds.map((payerUserId, index) => ({
    type: "contribution",
    key: `contribution-${round.index}-${payerUserId}`,
    round,
    payerUserId,
    isLast: index === payerIds.length - 1,
  }));
  return [header, ...rows];
}
