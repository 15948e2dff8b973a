// Writes five years of public holidays and major events. The holiday data of date-holidays is
// licensed CC BY-SA 3.0, and so is the file that this script writes.
import Holidays from "date-holidays";

import { mapLanguages, writeDataFile } from "./dataFiles.js";

const YEARS = [2027, 2028, 2029, 2030, 2031];

const MAJOR_EVENT_RULES = {
  ramadan: "1 Ramadan",
  eidAlFitr: "1 Shawwal",
  eidAlAdha: "10 Dhu al-Hijjah",
  lunarNewYear: "chinese 01-0-01",
  easter: "easter",
  christmas: "12-25",
  carnival: "easter -47",
};

// date-holidays has no rule for Diwali or for the school year. These dates are model-written, and
// the app shows them as approximate.
const DIWALI_DATES = ["2027-10-29", "2028-10-17", "2029-11-05", "2030-10-26", "2031-11-14"];
const COUNTRIES_BY_SCHOOL_YEAR_START = {
  "09-01": "default",
  "01-10": "BD BW KE LS NA SG TZ ZA ZM ZW",
  "02-01": "AU BO BR CO CR FJ GT HN MZ NI NZ PG SV UG",
  "03-01": "AR CL KR PA PE PY UY",
  "04-01": "IN JP NP PK",
  "05-16": "TH",
  "06-15": "PH",
  "07-15": "ID",
  "08-20": "DK FI NO SE US",
};

const ISLAMIC_RULE = /Muharram|Safar|Rabi|Jumada|Rajab|Shaban|Ramadan|Shawwal|Dhu al/;

function listRuleDates(rule) {
  const calendar = new Holidays();
  calendar.setHoliday(rule, rule);
  return [
    ...new Set(
      YEARS.flatMap((year) => calendar.getHolidays(year)).map(({ date }) => date.slice(0, 10)),
    ),
  ];
}

/** Matches a major event's rule, also with a duration or a weekend substitution after it. */
function isMajorEvent({ rule }) {
  return Object.values(MAJOR_EVENT_RULES).includes(rule.replace(/ (P\d|PT|and if|if ).*/, ""));
}

/** Returns `{ names, date, isApproximate }`. A name without a translation stays in its source language. */
function listCountryHolidays(country) {
  const calendar = new Holidays(country, { types: ["public"] });
  return YEARS.flatMap((year) => {
    const holidaysByLanguage = mapLanguages((language) => {
      calendar.setLanguages([language, "en"]);
      return calendar
        .getHolidays(year)
        .filter((holiday) => !holiday.substitute && !isMajorEvent(holiday));
    });
    return holidaysByLanguage.en.map(({ date, rule }, index) => ({
      names: mapLanguages((language) => holidaysByLanguage[language][index].name),
      date: date.slice(0, 10),
      isApproximate: ISLAMIC_RULE.test(rule),
    }));
  });
}

// Many countries share a holiday, so each set of names is stored once and referenced by index.
const nameIndexes = new Map();

function buildCountryEntries(country) {
  const entries = new Map();
  for (const { names, date, isApproximate } of listCountryHolidays(country)) {
    const key = JSON.stringify(names);
    if (!nameIndexes.has(key)) nameIndexes.set(key, nameIndexes.size);
    const dates = [...new Set([...(entries.get(key)?.dates ?? []), date])];
    entries.set(key, {
      nameIndex: nameIndexes.get(key),
      dates,
      ...(isApproximate && { isApproximate }),
    });
  }
  return [...entries.values()];
}

const countryEntries = Object.keys(new Holidays().getCountries()).map((country) => [
  country,
  buildCountryEntries(country),
]);

writeDataFile("calendar", {
  credit: "Holidays from date-holidays (github.com/commenthol/date-holidays), CC BY-SA 3.0",
  years: YEARS,
  majorEvents: {
    ...Object.fromEntries(
      Object.entries(MAJOR_EVENT_RULES).map(([id, rule]) => [id, listRuleDates(rule)]),
    ),
    diwali: DIWALI_DATES,
  },
  schoolYearStarts: Object.fromEntries(
    Object.entries(COUNTRIES_BY_SCHOOL_YEAR_START).flatMap(([monthAndDay, countries]) =>
      countries.split(" ").map((country) => [country, monthAndDay]),
    ),
  ),
  holidaysByCountry: Object.fromEntries(countryEntries.filter(([, entries]) => entries.length > 0)),
  holidayNames: [...nameIndexes.keys()].map((key) => JSON.parse(key)),
});
