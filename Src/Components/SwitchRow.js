import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useLocale } from "../Hooks/useLocale";
import { COLORS, MOTION_DURATION_MS, RADIUS } from "../Theme";
import ListRow from "./ListRow";

const THUMB_TRAVEL = 20;

/** Drawn here because the system switch follows the device's direction, not the app's language. */
function SwitchIndicator({ value, isDisabled }) {
  const travel = useLocale().direction === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? travel : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <View style={[styles.track, value && styles.activeTrack, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** The whole row is the control, so the target is large and a screen reader stops on it once. */
export default function SwitchRow({ value, onChange, isDisabled = false, title, subtitle, icon }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      icon={icon}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
    >
      <SwitchIndicator value={value} isDisabled={isDisabled} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.borderStrong,
  },
  activeTrack: { backgroundColor: COLORS.navy },
  disabled: { opacity: 0.45 },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: COLORS.white },
});
