import { addCalendarMonths } from "@rondara/functions/domain/dates";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useLocale } from "../../Hooks/useLocale";
import { useProfile, useToday } from "../../Hooks/useSession";
import { COLORS, SIZES, SPACING } from "../../Theme";
import { getCountryName } from "../../Utils/displayNames";
import { getMonthEvents } from "../../Utils/Goals/calendarEvents";
import AppText from "../AppText";
import Banner from "../Banner";
import Card from "../Card";
import IconButton from "../IconButton";
import RowGroup from "../RowGroup";
import EventRow from "./EventRow";
import MonthGrid from "./MonthGrid";

// On a narrow phone the card extends into the gutter, so that each day keeps a full touch target.
const MIN_GRID_WIDTH = 7 * SIZES.touchTarget;

export default function EventCalendar({ onChoose }) {
  const localeContext = useLocale();
  const { t, language, formatDate } = localeContext;
  const { country } = useProfile();
  const currentMonth = useToday().slice(0, 7);
  const cardWidth = Math.max(MIN_GRID_WIDTH, useWindowDimensions().width - 2 * SPACING.gutter);
  const [month, setMonth] = useState(currentMonth);
  const [selectedDate, setSelectedDate] = useState(null);

  const { events, coverage } = getMonthEvents({ month, country }, localeContext);
  const listedEvents = events.filter(({ date }) => !selectedDate || date === selectedDate);
  if (selectedDate && listedEvents.length === 0) {
    listedEvents.push({ icon: "calendar-heart", name: t("calendar.ownDate"), date: selectedDate });
  }
  const noticeKey = coverage === "complete" ? listedEvents.length === 0 && "noEvents" : coverage;

  function moveMonth(monthCount) {
    setMonth(addCalendarMonths(`${month}-01`, monthCount).slice(0, 7));
    setSelectedDate(null);
  }

  return (
    <>
      <Card style={[styles.card, { width: cardWidth }]}>
        <View style={styles.monthBar}>
          <IconButton
            icon="chevron-left"
            variant="plain"
            label={t("calendar.previousMonth")}
            isDisabled={month <= currentMonth}
            onPress={() => moveMonth(-1)}
          />
          <AppText
            isCentered
            aria-live="polite"
            role="heading"
            variant="heading"
            color={COLORS.navy}
            style={styles.monthTitle}
          >
            {formatDate(`${month}-01`, "month")}
          </AppText>
          <IconButton
            icon="chevron-right"
            variant="plain"
            label={t("calendar.nextMonth")}
            onPress={() => moveMonth(1)}
          />
        </View>
        <MonthGrid
          month={month}
          events={events}
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
        />
      </Card>
      {noticeKey && (
        <Banner
          icon="calendar-blank-outline"
          tone="pale"
          message={t(`calendar.${noticeKey}`, { country: getCountryName(country, language) })}
        />
      )}
      {listedEvents.length > 0 && (
        <RowGroup>
          {listedEvents.map((event) => (
            <EventRow key={`${event.date} ${event.name}`} event={event} onChoose={onChoose} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "center", paddingBottom: SPACING.sm },
  monthBar: { flexDirection: "row", alignItems: "center", padding: SPACING.sm },
  monthTitle: { flex: 1 },
});
