import { POOL_STATUS, ROUND_STATUS } from "@rondara/functions/domain/constants";
import { calculatePayout } from "@rondara/functions/domain/money";
import {
  getRoundStatus,
  isPaperRound,
  isRoundOverdue,
  isRoundSettled,
} from "@rondara/functions/domain/rounds";

import Icon from "../../../Components/Icon";
import ListRow from "../../../Components/ListRow";
import NumberDisc from "../../../Components/NumberDisc";
import StatusPill from "../../../Components/StatusPill";
import { usePaidCount } from "../../../Hooks/useContributions";
import { useLocale } from "../../../Hooks/useLocale";
import { useNow } from "../../../Hooks/useSession";
import { COLORS } from "../../../Theme";

function getDisplayStatus({ pool, round, isCurrent }, now) {
  if (isPaperRound(pool, round)) return "paper";
  if (isRoundSettled(round)) return ROUND_STATUS.SETTLED;
  if (pool.status !== POOL_STATUS.ACTIVE) return null;
  if (isRoundOverdue(round, now)) return "overdue";
  return isCurrent ? null : getRoundStatus(round, now);
}

export default function RoundRow({ pool, round, isCurrent, isExpanded, onToggle }) {
  const { t, formatDate, formatMoney, formatNameOrYou, joinPhrases } = useLocale();
  const status = getDisplayStatus({ pool, round, isCurrent }, useNow());
  const paidCount = usePaidCount(pool, round);

  function describeProgress() {
    if (paidCount === null || isRoundSettled(round)) return null;
    if (status === "overdue")
      return t("rounds.missing", { count: pool.memberIds.length - 1 - paidCount });
    if (paidCount === 0 && !isCurrent) return null;
    return t("rounds.progress", {
      paid: formatMoney(paidCount * pool.amount, pool.currency),
      totalAmount: formatMoney(calculatePayout(pool.amount, pool.memberIds.length), pool.currency),
    });
  }

  return (
    <ListRow
      aria-expanded={isExpanded}
      leading={<NumberDisc number={round.index + 1} isHighlighted={isCurrent} />}
      title={formatNameOrYou(pool, round.recipientUserId)}
      subtitle={joinPhrases(formatDate(round.dueDate), describeProgress())}
      badge={status && <StatusPill status={status} />}
      onPress={onToggle}
    >
      <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color={COLORS.textSecondary} />
    </ListRow>
  );
}
