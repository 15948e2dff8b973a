import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { countSettledRounds } from "@rondara/functions/domain/rounds";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  FadeIn,
  FadeOut,
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import AppText from "../../Components/AppText";
import Icon from "../../Components/Icon";
import { useHaptics } from "../../Hooks/useHaptics";
import { useLocale } from "../../Hooks/useLocale";
import { COLORS, MOTION_DURATION_MS, SPACING } from "../../Theme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const VISIBLE_DURATION_MS = 1800;
const RING_SIZE = 140;
const CIRCLE_PROPS = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 62, fill: "none", strokeWidth: 10 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

function ClosingRing() {
  const remainingLength = useSharedValue(CIRCUMFERENCE);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: remainingLength.get() }));

  useEffect(() => {
    remainingLength.set(
      withDelay(MOTION_DURATION_MS, withTiming(0, { duration: MOTION_DURATION_MS })),
    );
  }, [remainingLength]);

  return (
    <View style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={COLORS.controlOnNavy} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={COLORS.gold}
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <Icon name="check-bold" size={60} color={COLORS.gold} />
    </View>
  );
}

/** Appears briefly when a round settles while the pool is on screen. It never blocks a touch. */
export default function Celebration({ pool }) {
  const { t } = useLocale();
  const { playSuccessHaptic } = useHaptics();
  const settledCount = countSettledRounds(pool.rounds);
  const [celebratedCount, setCelebratedCount] = useState(settledCount);
  const isVisible = settledCount > celebratedCount;

  useEffect(() => {
    if (!isVisible) return undefined;
    playSuccessHaptic();
    const timer = setTimeout(() => setCelebratedCount(settledCount), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, playSuccessHaptic, settledCount]);

  if (!isVisible) return null;
  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.overlay}>
      <ClosingRing />
      <AppText isCentered role="alert" variant="display" color={COLORS.white}>
        {t(pool.status === POOL_STATUS.COMPLETED ? "celebration.pool" : "celebration.round")}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    zIndex: 2,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.xxl,
    backgroundColor: COLORS.scrim,
    pointerEvents: "none",
  },
  ring: { alignItems: "center", justifyContent: "center", width: RING_SIZE, height: RING_SIZE },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
