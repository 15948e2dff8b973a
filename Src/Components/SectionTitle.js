import { StyleSheet, View } from "react-native";

import { SPACING } from "../Theme";
import AppText from "./AppText";

export default function SectionTitle({ title, children }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
