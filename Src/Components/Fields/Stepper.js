import { StyleSheet, View } from "react-native";

import { useLocale } from "../../Hooks/useLocale";
import { SPACING } from "../../Theme";
import AppText from "../AppText";
import IconButton from "../IconButton";
import Field, { fieldStyles } from "./Field";

export default function Stepper({ label, hint, errorMessage, value, min, max, onChange }) {
  const { t, formatCount } = useLocale();
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <View style={[fieldStyles.box, styles.box, errorMessage && fieldStyles.invalid]}>
        <IconButton
          icon="minus"
          variant="pale"
          label={t("common.decrease", { label })}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <AppText isCentered aria-live="polite" variant="title" style={fieldStyles.boxText}>
          {formatCount(value)}
        </AppText>
        <IconButton
          icon="plus"
          variant="pale"
          label={t("common.increase", { label })}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
});
