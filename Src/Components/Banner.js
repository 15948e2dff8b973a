import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, TONES } from "../Theme";
import AppText from "./AppText";
import Icon from "./Icon";

export default function Banner({ icon, message, tone = "warning", isCompact, style, children }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} color={color} />
      <AppText isCompact={isCompact} variant="small" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1 },
});
