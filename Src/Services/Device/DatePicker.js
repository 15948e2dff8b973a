import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { convertToLocalNoon, getCalendarDate } from "@rondara/functions/domain/dates";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

function AndroidDialog({ onValueChange, onClose, ...options }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      onDismiss: onClose,
      onValueChange(event, date) {
        onValueChange(event, date);
        onClose();
      },
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** Shows the system date picker while mounted: a dialog on Android, an inline wheel on iOS. */
export default function DatePicker({ label, value, min, max, locale, onChange, onClose }) {
  const options = {
    mode: "date",
    value: convertToLocalNoon(value),
    minimumDate: convertToLocalNoon(min),
    maximumDate: convertToLocalNoon(max),
    onValueChange: (_, date) => onChange(getCalendarDate(date)),
  };

  if (Platform.OS === "android") return <AndroidDialog {...options} onClose={onClose} />;
  return (
    <DateTimePicker
      {...options}
      accessibilityLabel={label}
      display="spinner"
      locale={locale}
      themeVariant="light"
    />
  );
}
