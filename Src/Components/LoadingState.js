import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useLocale } from "../Hooks/useLocale";
import { useIsOnline } from "../Hooks/useSession";
import { COLORS, RADIUS, SPACING } from "../Theme";
import { listIndexes } from "../Utils/collections";
import Card from "./Card";
import EmptyState from "./EmptyState";

const PULSE_DURATION_MS = 800;

function Skeleton({ cardCount }) {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, pulseStyle]}
    >
      {listIndexes(cardCount).map((index) => (
        <Card isPadded key={index} style={styles.card}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

/** Stands in for data that is not cached: a skeleton online, and an explanation offline. */
export default function LoadingState({ cardCount = 3 }) {
  const { t } = useLocale();
  if (useIsOnline()) return <Skeleton cardCount={cardCount} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t("offline.notCachedTitle")}
      message={t("offline.notCached")}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { flexDirection: "row", alignItems: "center" },
  disc: { width: 44, height: 44, borderRadius: RADIUS.round, backgroundColor: COLORS.track },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.pill, backgroundColor: COLORS.track },
  shortLine: { width: "55%" },
});
