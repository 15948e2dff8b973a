import {
  addCalendarDays,
  convertToLocalNoon,
  formatCalendarDate,
  getMonthEnd,
} from "@rondara/functions/domain/dates";
import { StyleSheet, View } from "react-native";

import { useLocale } from "../../Hooks/useLocale";
import { useDeviceSettings, useToday } from "../../Hooks/useSession";
import { COLORS, RADIUS } from "../../Theme";
import { listIndexes } from "../../Utils/collections";
import AppText from "../AppText";
import Caption from "../Caption";
import Touchable from "../Touchable";

const DAYS_PER_WEEK = 7;

/** Returns the weeks that overlap `month`, each as seven dates. */
function listWeeks(month, weekStartsOn) {
  const firstDate = `${month}-01`;
  const leadingDayCount =
    (convertToLocalNoon(firstDate).getDay() - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil(
    (leadingDayCount + Number(getMonthEnd(firstDate).slice(8))) / DAYS_PER_WEEK,
  );
  return listIndexes(weekCount).map((weekIndex) =>
    listIndexes(DAYS_PER_WEEK).map((dayIndex) =>
      addCalendarDays(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}

function Day({ date, eventNames, isSelected, onSelect }) {
  const { formatCount, formatDate } = useLocale();
  const today = useToday();
  const hasEvent = eventNames.length > 0;
  const color = date < today ? COLORS.textSecondary : COLORS.text;
  return (
    <Touchable
      aria-label={[formatDate(date, "long"), ...eventNames].join(", ")}
      aria-selected={isSelected}
      style={styles.cell}
      onPress={() => onSelect(isSelected ? null : date)}
    >
      <View
        style={[
          styles.disc,
          date === today && styles.today,
          hasEvent && styles.eventDay,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          isCompact
          variant={hasEvent ? "strong" : "body"}
          color={isSelected ? COLORS.white : color}
        >
          {formatCount(Number(date.slice(8)))}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Built from flex rows, so that it mirrors with the layout direction. */
export default function MonthGrid({ month, events, selectedDate, onSelect }) {
  const { locale } = useLocale();
  const weeks = listWeeks(month, useDeviceSettings().weekStartsOn);

  function renderDay(date) {
    if (!date.startsWith(month)) return <View key={date} style={styles.cell} />;
    const eventNames = events.filter((event) => event.date === date).map(({ name }) => name);
    return (
      <Day
        key={date}
        date={date}
        eventNames={eventNames}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <Caption isCentered isCompact key={date} style={styles.cell}>
            {formatCalendarDate(date, locale, { weekday: "narrow" })}
          </Caption>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  cell: { flex: 1, minWidth: 0, alignItems: "center", justifyContent: "center" },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: 36,
    height: 36,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.white,
  },
  today: { borderWidth: 1.5, borderColor: COLORS.navy },
  eventDay: { backgroundColor: COLORS.goldTint },
  selected: { backgroundColor: COLORS.navy },
});
