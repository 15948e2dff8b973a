import { useEffect } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useDependencies } from "../../Hooks/useDependencies";
import { useHaptics } from "../../Hooks/useHaptics";
import { COLORS, MOTION_DURATION_MS, RADIUS, SIZES, SPACING } from "../../Theme";
import { listIndexes } from "../../Utils/collections";
import AppText from "../AppText";
import ErrorText from "../ErrorText";

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];

function useShakeStyle(errorMessage) {
  const { playErrorHaptic } = useHaptics();
  const offset = useSharedValue(0);

  useEffect(() => {
    if (!errorMessage) return;
    const duration = MOTION_DURATION_MS / SHAKE_OFFSETS.length;
    offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration }))));
    playErrorHaptic();
  }, [errorMessage, offset, playErrorHaptic]);

  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
}

/** Draws one cell per character under a single invisible input, so paste and autofill work. */
export default function CodeInput({ label, length, value, errorMessage, onChange, ...inputProps }) {
  const { DirectionView } = useDependencies();
  const shakeStyle = useShakeStyle(errorMessage);

  return (
    <View style={styles.container}>
      <Animated.View style={shakeStyle}>
        <DirectionView aria-hidden direction="ltr" style={styles.cells}>
          {listIndexes(length).map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index < value.length && styles.filledCell,
                index === value.length && styles.nextCell,
                index === length / 2 && styles.secondHalfStart,
                errorMessage && styles.invalidCell,
              ]}
            >
              <AppText variant="code" color={COLORS.navy} allowFontScaling={false}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </DirectionView>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          autoCorrect={false}
          value={value}
          style={styles.input}
          onChangeText={onChange}
          {...inputProps}
        />
      </Animated.View>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  cells: { flexDirection: "row", gap: SPACING.xs },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    height: SIZES.largeControl,
    borderWidth: 1.5,
    borderColor: COLORS.borderStrong,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.white,
  },
  filledCell: { borderColor: COLORS.navy },
  nextCell: { borderColor: COLORS.goldEdge, backgroundColor: COLORS.cream },
  invalidCell: { borderColor: COLORS.danger },
  secondHalfStart: { marginStart: SPACING.sm },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent" },
});
