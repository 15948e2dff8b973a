import { getCalendarDate } from "@rondara/functions/domain/dates";
import { getDecimalSeparator } from "@rondara/functions/domain/intl";
import { formatAmountInput } from "@rondara/functions/domain/money";
import { unparse } from "papaparse";

import { listRoundContributions } from "./statement";

// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
const COLUMNS = [
  "pool",
  "round",
  "dueDate",
  "recipient",
  "payer",
  "amount",
  "currency",
  "status",
  "method",
  "sentAt",
  "confirmedAt",
  "note",
];

/** One row per contribution, with ISO dates and ASCII digits so that a spreadsheet can compute. */
export function buildStatementCsv({ pool, contributions }, { t, locale, formatName }) {
  const decimalSeparator = getDecimalSeparator(locale);
  const amount = formatAmountInput(pool.amount, {
    currency: pool.currency,
    locale: "en-US",
  }).replace(".", decimalSeparator);

  const rows = pool.rounds.flatMap((round) =>
    listRoundContributions(pool, contributions, round).map(
      ({ payerUserId, status, method, sentAt, confirmedAt, note }) => [
        pool.name,
        round.index + 1,
        round.dueDate,
        formatName(pool, round.recipientUserId),
        formatName(pool, payerUserId),
        amount,
        pool.currency,
        t(`statement.statuses.${status}`),
        method && t(`methods.${method}`),
        sentAt && getCalendarDate(sentAt),
        confirmedAt && getCalendarDate(confirmedAt),
        note,
      ],
    ),
  );

  const header = COLUMNS.map((column) => t(`statement.columns.${column}`));
  // Where the decimal separator is a comma, spreadsheets expect semicolons between fields.
  const delimiter = decimalSeparator === "," ? ";" : ",";
  return (
    BYTE_ORDER_MARK + unparse([header, ...rows], { delimiter, escapeFormulae: true, quotes: true })
  );
}
