import { StyleSheet, View } from "react-native";

import { COLORS, RADIUS, SPACING } from "../Theme";

/** One row of a card whose rows are separate items of a virtualized list. */
export default function CardSegment({ isFirst, isLast, isHighlighted, children }) {
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        isHighlighted && styles.highlighted,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: COLORS.track,
    backgroundColor: COLORS.white,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  last: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
  highlighted: { borderColor: COLORS.goldEdge },
  divider: { height: 1, backgroundColor: COLORS.tint },
});
