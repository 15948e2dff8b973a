import { StyleSheet, View } from "react-native";

import { useLocale } from "../../Hooks/useLocale";
import { COLORS, RADIUS, SPACING } from "../../Theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";

export default function Disclaimer({ isAccepted, onChange }) {
  const { t } = useLocale();
  return (
    <View>
      <View style={styles.notice}>
        <AppText variant="strong">{t("disclaimer.title")}</AppText>
        <AppText variant="small">{t("disclaimer.body")}</AppText>
      </View>
      <Touchable
        role="checkbox"
        aria-checked={isAccepted}
        style={styles.checkbox}
        onPress={() => onChange(!isAccepted)}
      >
        <Icon name={isAccepted ? "checkbox-marked" : "checkbox-blank-outline"} size={26} />
        <AppText style={styles.checkboxLabel}>{t("disclaimer.accept")}</AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: SPACING.md,
    borderStartWidth: 4,
    borderColor: COLORS.goldEdge,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.cream,
  },
  checkbox: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginTop: SPACING.xs },
  checkboxLabel: { flex: 1 },
});
