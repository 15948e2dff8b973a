import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import Caption from "../../Components/Caption";
import IconTile from "../../Components/IconTile";
import NumberDisc, { NUMBER_DISC_SIZE } from "../../Components/NumberDisc";
import { COLORS, SPACING } from "../../Theme";

export default function StepIndicator({ labels, currentIndex }) {
  return (
    <View aria-hidden style={styles.row}>
      {labels.map((label, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={[styles.line, index <= currentIndex && styles.passedLine]} />}
          <View style={styles.step}>
            {index < currentIndex ? (
              <IconTile isRound icon="check" tone="navy" size={NUMBER_DISC_SIZE} />
            ) : (
              <NumberDisc number={index + 1} isHighlighted={index === currentIndex} />
            )}
            <Caption isCompact>{label}</Caption>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs, marginTop: SPACING.md },
  step: { alignItems: "center" },
  line: { flex: 1, height: 2, marginTop: NUMBER_DISC_SIZE / 2 - 1, backgroundColor: COLORS.border },
  passedLine: { backgroundColor: COLORS.navy },
});
