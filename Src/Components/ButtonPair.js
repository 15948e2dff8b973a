import { StyleSheet, View } from "react-native";

import { SPACING } from "../Theme";
import Button from "./Button";

/** An outline button beside a filled one. They stack when both labels do not fit on one line. */
export default function ButtonPair({ secondary, primary, style }) {
  return (
    <View style={[styles.row, style]}>
      {secondary && <Button variant="outline" style={styles.secondary} {...secondary} />}
      <Button variant="navy" style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  secondary: { flexGrow: 1, maxWidth: "100%" },
  primary: { flexGrow: 4, maxWidth: "100%" },
});
