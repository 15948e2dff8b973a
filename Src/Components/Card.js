import { StyleSheet, View } from "react-native";

import { COLORS, RADIUS, SHADOWS, SPACING } from "../Theme";

export default function Card({ isPadded, style, ...props }) {
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.white,
    boxShadow: SHADOWS.card,
    overflow: "hidden",
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
