import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useDependencies } from "../../Hooks/useDependencies";
import { useLocale } from "../../Hooks/useLocale";
import { COLORS, SIZES } from "../../Theme";
import { FONT_FAMILIES } from "../../Theme/fonts";
import AppText from "../AppText";
import Icon from "../Icon";
import Field, { fieldStyles } from "./Field";

/** Unlike on a Text, `textAlign` on a TextInput is physical. */
export function getInputTextStyle(direction) {
  return {
    color: COLORS.text,
    fontFamily: FONT_FAMILIES[direction].regular,
    fontSize: 15,
    textAlign: direction === "rtl" ? "right" : "left",
    writingDirection: direction,
    outlineWidth: 0,
    outlineStyle: "solid",
  };
}

/** `isLeftToRight` is for addresses, handles and amounts, which keep their order in Arabic. */
export default function TextField({
  label,
  isOptional,
  hint,
  errorMessage,
  icon,
  suffix,
  isInSheet,
  isLeftToRight,
  value,
  onChange,
  ...inputProps
}) {
  const { SheetTextInput } = useDependencies();
  const { direction } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const [initialValue] = useState(value);
  const Input = isInSheet ? SheetTextInput : TextInput;
  // A sheet's portal renders one commit late, which makes a controlled input drop characters.
  const valueProps = isInSheet ? { defaultValue: initialValue } : { value };

  return (
    <Field label={label} isOptional={isOptional} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          errorMessage && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} color={COLORS.textSecondary} />}
        <Input
          aria-label={label}
          placeholderTextColor={COLORS.textSecondary}
          style={[styles.input, getInputTextStyle(isLeftToRight ? "ltr" : direction)]}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...valueProps}
          {...inputProps}
        />
        {suffix && (
          <AppText variant="label" color={COLORS.textSecondary}>
            {suffix}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: SIZES.touchTarget, padding: 0 },
});
