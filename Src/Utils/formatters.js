import {
  countDaysBetween,
  formatCalendarDate,
  getCalendarDate,
} from "@rondara/functions/domain/dates";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@rondara/functions/domain/durations";
import { formatDateTime, formatNumber } from "@rondara/functions/domain/intl";
import { isolateText } from "@rondara/functions/domain/languages";
import { formatAmount } from "@rondara/functions/domain/money";
import { countDaysUntilDue } from "@rondara/functions/domain/rounds";

const NEARBY_DAY_COUNT = 182;

const DATE_STYLES = {
  short: { month: "short", day: "numeric" },
  weekday: { weekday: "short", month: "short", day: "numeric" },
  medium: { year: "numeric", month: "short", day: "numeric" },
  long: { year: "numeric", month: "long", day: "numeric" },
  month: { year: "numeric", month: "long" },
};

function createDateFormatters({ t, locale, today }) {
  /** A distant date shows its year in every style. */
  function formatDate(date, style = "short") {
    const year = Math.abs(countDaysBetween(today, date)) > NEARBY_DAY_COUNT ? "numeric" : undefined;
    return formatCalendarDate(date, locale, { year, ...DATE_STYLES[style] });
  }

  function formatDay(instant) {
    const date = getCalendarDate(instant);
    if (date === today) return t("time.today");
    return countDaysBetween(date, today) === 1 ? t("time.yesterday") : formatDate(date);
  }

  const formatTime = (instant) =>
    formatDateTime(instant, locale, { hour: "numeric", minute: "2-digit" });

  return {
    formatDate,
    formatDay,
    formatTime,
    formatTimestamp: (instant) =>
      t("time.dateAndTime", {
        date: formatDate(getCalendarDate(instant)),
        time: formatTime(instant),
      }),

    formatElapsed(instant, now) {
      const elapsedMs = now - instant;
      if (elapsedMs < MINUTE_MS) return t("time.justNow");
      if (elapsedMs < HOUR_MS)
        return t("time.minutesAgo", { count: Math.floor(elapsedMs / MINUTE_MS) });
      if (elapsedMs < DAY_MS) return t("time.hoursAgo", { count: Math.floor(elapsedMs / HOUR_MS) });
      return formatDay(instant);
    },

    formatCountdown(round, now) {
      const dayCount = countDaysUntilDue(round, now);
      if (dayCount === 0) return t("time.dueToday");
      return t(dayCount > 0 ? "time.daysLeft" : "time.daysLate", { count: Math.abs(dayCount) });
    },
  };
}

function createNameFormatters({ t, userId }) {
  const formatName = (pool, memberId) => pool.displayNames[memberId] ?? t("common.formerMember");
  const getFirstName = (pool, memberId) => pool.displayNames[memberId]?.split(" ")[0];

  return {
    formatName,
    formatNameOrYou: (pool, memberId) =>
      memberId === userId ? t("common.you") : formatName(pool, memberId),

    /** The first name, or the whole name when the first is very short or shared with a member. */
    formatShortName(pool, memberId) {
      const firstName = getFirstName(pool, memberId);
      const isShared = pool.memberIds.some(
        (otherId) => otherId !== memberId && getFirstName(pool, otherId) === firstName,
      );
      return firstName?.length > 3 && !isShared ? firstName : formatName(pool, memberId);
    },
  };
}

export function createFormatters(context) {
  const { t, language, locale } = context;
  // Beside Arabic-Indic digits, a middle dot reads as a zero. The right-to-left mark sets the
  // direction on Android, which takes it from the first strong character outside an isolate.
  const phraseSeparator = language === "ar" ? " \u200F– " : " · ";
  const formatMoney = (amountMinorUnits, currency) =>
    formatAmount(amountMinorUnits, { currency, locale });

  return {
    ...createDateFormatters(context),
    ...createNameFormatters(context),
    formatMoney,
    formatCount: (count) => formatNumber(count, locale),
    formatRate: ({ amount, currency, frequency }) =>
      t(`rate.${frequency}`, { amount: formatMoney(amount, currency) }),
    /** Joins independent phrases, skipping empty ones. */
    joinPhrases: (...phrases) =>
      phrases
        .filter(Boolean)
        .map((phrase) => isolateText(phrase, language))
        .join(phraseSeparator),
  };
}
