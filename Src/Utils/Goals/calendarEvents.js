import { sortByKey } from "../collections";

// The date of an approximate event depends on a moon sighting, an almanac or the school district.
const MAJOR_EVENTS = {
  ramadan: { icon: "mosque", isApproximate: true },
  eidAlFitr: { icon: "moon-waning-crescent", isApproximate: true },
  eidAlAdha: { icon: "star-crescent", isApproximate: true },
  diwali: { icon: "candle", isApproximate: true },
  lunarNewYear: { icon: "firework" },
  easter: { icon: "egg-easter" },
  christmas: { icon: "pine-tree" },
  carnival: { icon: "drama-masks" },
  backToSchool: { icon: "bag-personal-outline", isApproximate: true },
};

/** Required on first use, so the data is not parsed until a calendar opens. */
function loadCalendarData() {
  return require("../../Assets/Data/calendar.json");
}

/**
 * Returns the `events` of the "YYYY-MM" `month`, and `coverage`: "complete", "noCountry" when only
 * the major events are known, or "noMonth" outside the bundled years.
 */
export function getMonthEvents({ month, country }, { t, language }) {
  const { years, majorEvents, schoolYearStarts, holidaysByCountry, holidayNames } =
    loadCalendarData();
  const year = month.slice(0, 4);
  if (!years.includes(Number(year))) return { events: [], coverage: "noMonth" };

  const backToSchool = [`${year}-${schoolYearStarts[country] ?? schoolYearStarts.default}`];
  const majorEntries = Object.entries({ ...majorEvents, backToSchool }).map(([id, dates]) => ({
    ...MAJOR_EVENTS[id],
    name: t(`events.${id}`),
    dates,
  }));
  const holidayEntries = (holidaysByCountry[country] ?? []).map(({ nameIndex, ...holiday }) => ({
    ...holiday,
    icon: "flag-variant-outline",
    name: holidayNames[nameIndex][language],
  }));

  const events = [...majorEntries, ...holidayEntries].flatMap(({ dates, ...event }) =>
    dates.filter((date) => date.startsWith(month)).map((date) => ({ ...event, date })),
  );
  return {
    events: sortByKey(events, ({ date }) => date),
    coverage: holidaysByCountry[country] ? "complete" : "noCountry",
  };
}
