import { StyleSheet, View } from "react-native";

import Caption from "../../Components/Caption";
import RowGroup from "../../Components/RowGroup";
import { SPACING } from "../../Theme";

export default function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Caption role="heading">{title}</Caption>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
