import { StyleSheet, View } from "react-native";

import { useLocale } from "../../Hooks/useLocale";
import { COLORS, RADIUS, SIZES, SPACING } from "../../Theme";
import AppText from "../AppText";
import Caption from "../Caption";
import ErrorText from "../ErrorText";

/** The label above a control, and its error or hint below. */
export default function Field({ label, isOptional, hint, errorMessage, children }) {
  const { t } = useLocale();
  return (
    <View style={fieldStyles.field}>
      <View style={fieldStyles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {isOptional && <Caption>{t("common.optional")}</Caption>}
      </View>
      {children}
      <ErrorText message={errorMessage} />
      {hint && !errorMessage ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADIUS.input,
    backgroundColor: COLORS.white,
  },
  boxText: { flex: 1 },
  focused: { borderColor: COLORS.navy },
  invalid: { borderColor: COLORS.danger },
});
