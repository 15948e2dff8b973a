import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { useLocale } from "../../Hooks/useLocale";
import { COLORS } from "../../Theme";
import Field from "./Field";
import ValueBox from "./ValueBox";

/** The iOS picker is a 216-point wheel, so it stays behind the box until that is pressed. */
function WheelPicker({ boxProps, ...pickerProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function toggleWheel() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <>
      <ValueBox {...boxProps} isOpen={isOpen} onPress={toggleWheel} />
      {isOpen && <Picker {...pickerProps} itemStyle={styles.wheelItem} />}
    </>
  );
}

/** The Android picker opens its own dialog, so it lies invisibly over the box. */
function DialogPicker({ boxProps, ...pickerProps }) {
  return (
    <View>
      <ValueBox {...boxProps} aria-hidden disabled />
      <View style={styles.overlay}>
        <Picker {...pickerProps} prompt={boxProps.label} style={styles.dialogPicker} />
      </View>
    </View>
  );
}

const PlatformPicker = Platform.OS === "ios" ? WheelPicker : DialogPicker;

export default function PickerField({ label, icon, hint, errorMessage, options, value, onChange }) {
  const { t } = useLocale();
  const text = options.find((option) => option.value === value)?.label;
  const placeholder = t("common.choose");
  const items = text ? options : [{ value: "", label: placeholder }, ...options];

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <PlatformPicker
        boxProps={{ label, icon, text, placeholder, isInvalid: Boolean(errorMessage) }}
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(chosenValue) => onChange(chosenValue)}
      >
        {items.map((item) => (
          <Picker.Item key={item.value} {...item} />
        ))}
      </PlatformPicker>
    </Field>
  );
}

const styles = StyleSheet.create({
  wheelItem: { color: COLORS.text, fontSize: 17 },
  // TalkBack skips a view whose opacity is exactly zero.
  overlay: { position: "absolute", inset: 0, opacity: 0.01 },
  dialogPicker: { flex: 1 },
});
