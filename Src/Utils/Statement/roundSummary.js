import { CONTRIBUTION_STATUS } from "@rondara/functions/domain/constants";
import { listRoundContributions } from "./statement";

const { CONFIRMED, SENT, DISPUTED, PENDING } = CONTRIBUTION_STATUS;

/** Plain text of one round for a messenger, with the payers grouped by status. */
export function buildRoundSummary(
  { pool, round, contributions },
  { t, formatDate, formatMoney, formatName, joinPhrases },
) {
  const orderedContributions = listRoundContributions(pool, contributions, round);

  const heading = [
    joinPhrases(
      pool.name,
      t("pool.roundOf", { round: round.index + 1, total: pool.rounds.length }),
    ),
    t("statement.summaryLine", {
      amount: formatMoney(pool.amount, pool.currency),
      name: formatName(pool, round.recipientUserId),
      date: formatDate(round.dueDate, "long"),
    }),
  ];
  const groups = [CONFIRMED, SENT, DISPUTED, PENDING]
    .map((status) => [
      t(`statement.statuses.${status}`),
      ...orderedContributions
        .filter((contribution) => contribution.status === status)
        .map(({ payerUserId }) => `• ${formatName(pool, payerUserId)}`),
    ])
    .filter((lines) => lines.length > 1);

  return [heading, ...groups].map((lines) => lines.join("\n")).join("\n\n");
}
