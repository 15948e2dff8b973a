import { useState } from "react";
import { Keyboard } from "react-native";

import { useDependencies } from "../../Hooks/useDependencies";
import { useLocale } from "../../Hooks/useLocale";
import Field from "./Field";
import ValueBox from "./ValueBox";

/** `initialDate` is where the picker starts while `value` is empty. */
export default function DateField({
  label,
  hint,
  errorMessage,
  value,
  initialDate,
  min,
  max,
  onChange,
}) {
  const { DatePicker } = useDependencies();
  const { t, locale, formatDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <ValueBox
        label={label}
        icon="calendar-outline"
        text={value ? formatDate(value, "long") : null}
        placeholder={t("common.chooseDate")}
        isOpen={isOpen}
        isInvalid={Boolean(errorMessage)}
        onPress={togglePicker}
      />
      {isOpen && (
        <DatePicker
          label={label}
          value={value || initialDate}
          min={min}
          max={max}
          locale={locale}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
