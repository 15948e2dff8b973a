import { getCalendarDate } from "@rondara/functions/domain/dates";
import { StyleSheet } from "react-native";

import Caption from "../../Components/Caption";
import { useLocale } from "../../Hooks/useLocale";
import { SPACING } from "../../Theme";

/** Names the day of `instant`, unless the item above it, at `previousInstant`, is of that day. */
export default function DaySeparator({ instant, previousInstant }) {
  const { formatDay } = useLocale();
  if (previousInstant && getCalendarDate(previousInstant) === getCalendarDate(instant)) return null;
  return (
    <Caption isCentered role="heading" style={styles.label}>
      {formatDay(instant)}
    </Caption>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: SPACING.sm },
});
