import { StyleSheet, View } from "react-native";

import { COLORS, SPACING, TONES } from "../Theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconTile from "./IconTile";

/** A warning disc, a question and the list of what the action will do. Falsy items are skipped. */
export default function Consequences({ icon, tone, title, items }) {
  return (
    <View style={styles.container}>
      <IconTile isRound icon={icon} tone={tone} size={64} />
      <AppText isCentered role="heading" variant="title">
        {title}
      </AppText>
      {items.filter(Boolean).map((item) => (
        <View key={item} style={styles.item}>
          <Icon name="circle-medium" size={20} color={TONES[tone].color} />
          <AppText color={COLORS.textSecondary} style={styles.itemText}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.sm, marginBottom: SPACING.xs },
  item: { flexDirection: "row", alignSelf: "stretch", gap: SPACING.xs },
  itemText: { flex: 1 },
});
