import { StyleSheet, View } from "react-native";

import { COLORS, RADIUS, SPACING } from "../Theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** @param options `{ value, label, markerLabel? }`. A `markerLabel` shows a dot and describes it. */
export default function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={[option.label, option.markerLabel].filter(Boolean).join(", ")}
            aria-selected={isSelected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.face, isSelected && styles.selected]}>
              <AppText
                isCompact
                variant="label"
                numberOfLines={1}
                color={isSelected ? COLORS.white : COLORS.textSecondary}
              >
                {option.label}
              </AppText>
              {option.markerLabel && <View style={styles.marker} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    marginHorizontal: SPACING.gutter,
    marginTop: SPACING.lg,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.track,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.track,
  },
  selected: { backgroundColor: COLORS.navy },
  marker: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: COLORS.danger },
});
