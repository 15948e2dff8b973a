import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { calculatePot } from "@rondara/functions/domain/money";
import {
  countSettledRounds,
  getCurrentRound,
  isRoundOverdue,
} from "@rondara/functions/domain/rounds";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import AppText from "../../Components/AppText";
import Caption from "../../Components/Caption";
import FittedText from "../../Components/FittedText";
import Pill from "../../Components/Pill";
import PoolRing from "../../Components/Pool/PoolRing";
import { useLocale } from "../../Hooks/useLocale";
import { useNow, useUserId } from "../../Hooks/useSession";
import { COLORS, MOTION_DURATION_MS, SPACING } from "../../Theme";

const MAX_RING_SIZE = 180;
const RING_WIDTH_RATIO = 0.45;
const TIMING = { duration: MOTION_DURATION_MS };

export function useRingSize() {
  return Math.min(MAX_RING_SIZE, useWindowDimensions().width * RING_WIDTH_RATIO);
}

function HeroText({ caption, title, detail, children }) {
  const fitsLargeTitle = useWindowDimensions().width >= 360 && title.length <= 22;
  return (
    <View style={styles.text}>
      <Caption isCompact color={COLORS.textOnNavy}>
        {caption}
      </Caption>
      <AppText
        isCompact
        variant={fitsLargeTitle ? "title" : "heading"}
        color={COLORS.white}
        numberOfLines={2}
      >
        {title}
      </AppText>
      <Caption isCompact color={COLORS.textOnNavy} style={styles.detail}>
        {detail}
      </Caption>
      {children}
    </View>
  );
}

function CurrentRoundText({ pool, round }) {
  const { t, formatCountdown, formatDate, formatShortName } = useLocale();
  const now = useNow();
  const isOwnTurn = useUserId() === round.recipientUserId;
  const isOverdue = isRoundOverdue(round, now);
  return (
    <HeroText
      caption={t("pool.roundOf", { round: round.index + 1, total: pool.rounds.length })}
      title={
        isOwnTurn
          ? t("pool.ownTurn")
          : t("pool.memberTurn", { name: formatShortName(pool, round.recipientUserId) })
      }
      detail={t("pool.due", { date: formatDate(round.dueDate, "weekday") })}
    >
      <Pill
        icon={isOverdue ? "alert-circle" : "timer-sand"}
        tone={isOverdue ? "danger" : "gold"}
        label={formatCountdown(round, now)}
      />
    </HeroText>
  );
}

export default function PoolHero({ pool, isCollapsed }) {
  const { t, formatDay, formatMoney } = useLocale();
  const now = useNow();
  const ringSize = useRingSize();
  const expandedHeight = ringSize + SPACING.sm;
  const round = pool.status === POOL_STATUS.ACTIVE ? getCurrentRound(pool.rounds, now) : null;
  const total = pool.rounds.length;
  const settled = countSettledRounds(pool.rounds);
  const collapseStyle = useAnimatedStyle(() => ({
    height: withTiming(isCollapsed ? 0 : expandedHeight, TIMING),
    opacity: withTiming(isCollapsed ? 0 : 1, TIMING),
  }));

  return (
    <Animated.View aria-hidden={isCollapsed} style={[styles.hero, collapseStyle]}>
      <PoolRing
        pool={pool}
        currentIndex={round?.index ?? settled}
        isStopped={!round}
        size={ringSize}
      >
        <Caption allowFontScaling={false} color={COLORS.textOnNavy}>
          {t("pool.pot")}
        </Caption>
        <View style={{ maxWidth: ringSize / 2 }}>
          <FittedText
            isCentered
            allowFontScaling={false}
            variant="title"
            fittingLength={ringSize / 30}
            color={COLORS.gold}
          >
            {formatMoney(calculatePot(pool.amount, total), pool.currency)}
          </FittedText>
        </View>
      </PoolRing>
      {round ? (
        <CurrentRoundText pool={pool} round={round} />
      ) : (
        <HeroText
          caption={t("pool.roundsSettled", { settled, total })}
          title={t(`closed.${pool.status}.title`)}
          detail={formatDay(pool.closedAt)}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: -SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    overflow: "hidden",
  },
  text: { flex: 1, alignItems: "flex-start" },
  detail: { marginBottom: SPACING.sm },
});
