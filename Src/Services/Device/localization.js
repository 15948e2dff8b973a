import { LANGUAGES } from "@rondara/functions/domain/constants";
import { getCalendars, getLocales } from "expo-localization";

export const localization = {
  getSettings() {
    const locales = getLocales();
    const [{ timeZone, firstWeekday }] = getCalendars();
    const languageCodes = locales.map(({ languageCode }) => languageCode);
    const regionCodes = locales.map(({ regionCode }) => regionCode);
    return {
      language: languageCodes.find((code) => LANGUAGES.includes(code)) ?? "en",
      // A region can also be numeric, such as 419 for Latin America.
      country: regionCodes.find((code) => /^[A-Z]{2}$/.test(code)) ?? null,
      timeZone,
      // expo-localization counts from 1 for Sunday, and Date.getDay() from 0.
      weekStartsOn: (firstWeekday ?? 1) - 1,
    };
  },
};
