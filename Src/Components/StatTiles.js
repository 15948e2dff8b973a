import { StyleSheet, View } from "react-native";

import { COLORS, RADIUS, SPACING } from "../Theme";
import AppText from "./AppText";
import Caption from "./Caption";

/** A row of `{ label, value }` tiles with the first one highlighted. Tiles wrap when too wide. */
export default function StatTiles({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }, index) => (
        <View key={label} style={[styles.tile, index === 0 && styles.highlighted]}>
          <Caption>{label}</Caption>
          <AppText variant="heading">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: "28%",
    maxWidth: "100%",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.tint,
  },
  highlighted: { backgroundColor: COLORS.cream },
});
