import { POOL_STATUS } from "@rondara/functions/domain/constants";
import {
  countSettledRounds,
  isRoundOverdue,
  isRoundSettled,
} from "@rondara/functions/domain/rounds";
import { StyleSheet, View } from "react-native";

import Caption from "../../Components/Caption";
import { useLocale } from "../../Hooks/useLocale";
import { useNow } from "../../Hooks/useSession";
import { COLORS, RADIUS, SPACING } from "../../Theme";
import { listIndexes } from "../../Utils/collections";

function getRoundColor(round, currentRound, now) {
  if (isRoundSettled(round)) return COLORS.navy;
  if (currentRound && isRoundOverdue(round, now)) return COLORS.danger;
  return round === currentRound ? COLORS.gold : COLORS.border;
}

function describeProgress({ pool, currentRound, now }, { t, formatDate, formatDay }) {
  if (pool.status === POOL_STATUS.DRAFT) {
    return {
      summary: t("home.seatsFilled", { filled: pool.memberIds.length, total: pool.seats }),
      date: t("home.firstDue", { date: formatDate(pool.startDate) }),
      colors: listIndexes(pool.seats).map((index) =>
        index < pool.memberIds.length ? COLORS.navyLight : COLORS.border,
      ),
    };
  }
  const total = pool.rounds.length;
  const colors = pool.rounds.map((round) => getRoundColor(round, currentRound, now));
  if (currentRound) {
    return {
      summary: t("pool.roundOf", { round: currentRound.index + 1, total }),
      date: t("pool.due", { date: formatDate(currentRound.dueDate, "weekday") }),
      colors,
    };
  }
  const settled = countSettledRounds(pool.rounds);
  const summary = total > 0 ? t("pool.roundsSettled", { settled, total }) : t("pool.neverStarted");
  return { summary, date: formatDay(pool.closedAt), colors };
}

/** One segment per round, or per seat in a draft. `currentRound` is null unless the pool is active. */
export default function PoolProgress({ pool, currentRound }) {
  const { summary, date, colors } = describeProgress(
    { pool, currentRound, now: useNow() },
    useLocale(),
  );
  return (
    <View style={styles.container}>
      <View style={styles.captions}>
        <Caption>{summary}</Caption>
        <Caption>{date}</Caption>
      </View>
      <View style={styles.segments}>
        {colors.map((backgroundColor, index) => (
          <View key={index} style={[styles.segment, { backgroundColor }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  captions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  segments: { flexDirection: "row", gap: 3 },
  segment: { flex: 1, height: 8, borderRadius: RADIUS.pill },
});
