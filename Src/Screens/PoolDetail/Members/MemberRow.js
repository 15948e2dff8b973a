import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { getDueDate } from "@rondara/functions/domain/schedule";
import { StyleSheet } from "react-native";

import AppText from "../../../Components/AppText";
import CardSegment from "../../../Components/CardSegment";
import ListRow from "../../../Components/ListRow";
import MemberAvatar from "../../../Components/MemberAvatar";
import StatusPill from "../../../Components/StatusPill";
import { useLocale } from "../../../Hooks/useLocale";
import { COLORS, SPACING } from "../../../Theme";

function getDateKey(pool, turnIndex) {
  if (pool.rounds[turnIndex]?.settledAt) return "members.received";
  return pool.status === POOL_STATUS.CANCELLED ? "members.wasPlanned" : "members.receives";
}

export default function MemberRow({ pool, userId, turnIndex, children }) {
  const { t, formatCount, formatDate, formatNameOrYou } = useLocale();
  const leading = (
    <>
      <AppText isCentered isCompact variant="strong" color={COLORS.navy} style={styles.turnNumber}>
        {formatCount(turnIndex + 1)}
      </AppText>
      <MemberAvatar pool={pool} userId={userId} />
    </>
  );

  return (
    <CardSegment isFirst={turnIndex === 0} isLast={turnIndex === pool.memberIds.length - 1}>
      <ListRow
        leading={leading}
        title={formatNameOrYou(pool, userId)}
        subtitle={t(getDateKey(pool, turnIndex), { date: formatDate(getDueDate(pool, turnIndex)) })}
        badge={userId === pool.captainId && <StatusPill status="captain" />}
        style={styles.row}
      >
        {children}
      </ListRow>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  turnNumber: { minWidth: SPACING.gutter },
});
