import { StyleSheet, View } from "react-native";

import { COLORS, RADIUS, SPACING } from "../../Theme";
import AppText from "../AppText";
import Touchable from "../Touchable";
import Field from "./Field";

/** With `isOptional`, pressing the chosen chip clears the choice. */
export default function ChipGroup({ label, isOptional, options, value, onChange }) {
  return (
    <Field label={label} isOptional={isOptional}>
      <View role="radiogroup" style={styles.group}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              style={[styles.chip, isChosen && styles.chosen]}
              onPress={() => onChange(isChosen && isOptional ? null : option.value)}
            >
              <AppText variant="label" color={isChosen ? COLORS.white : COLORS.text}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  chip: {
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.white,
  },
  chosen: { borderColor: COLORS.navy, backgroundColor: COLORS.navy },
});
