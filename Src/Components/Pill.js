import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, TONES } from "../Theme";
import AppText from "./AppText";
import Icon from "./Icon";

export default function Pill({ label, icon, tone }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Icon name={icon} size={14} color={color} />
      <AppText isCompact variant="badge" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
