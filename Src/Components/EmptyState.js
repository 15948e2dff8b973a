import { StyleSheet, View } from "react-native";

import { COLORS, RADIUS, SPACING } from "../Theme";
import AppText from "./AppText";
import IconTile from "./IconTile";

/** A picture, a title, a sentence, and the next actions as `children`. */
export default function EmptyState({ picture, icon, tone = "cream", title, message, children }) {
  return (
    <View style={styles.container}>
      {picture ?? (
        <View style={styles.ring}>
          <IconTile isRound icon={icon} tone={tone} size={80} />
        </View>
      )}
      <View style={styles.text}>
        <AppText isCentered role="heading" variant="title">
          {title}
        </AppText>
        <AppText isCentered color={COLORS.textSecondary}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingVertical: SPACING.lg },
  ring: {
    alignSelf: "center",
    padding: SPACING.md,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: COLORS.navyMist,
    borderRadius: RADIUS.round,
  },
  text: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
