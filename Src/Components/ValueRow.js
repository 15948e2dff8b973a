import { StyleSheet, View } from "react-native";

import { COLORS, SPACING } from "../Theme";
import AppText from "./AppText";

export default function ValueRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText color={COLORS.textSecondary}>{label}</AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
