import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { COLORS, SPACING } from "../Theme";
import Caption from "./Caption";
import Icon from "./Icon";

export default function ErrorText({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color={COLORS.danger} />
      <Caption role="alert" color={COLORS.danger} style={styles.text}>
        {message}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs },
  text: { flex: 1 },
});
