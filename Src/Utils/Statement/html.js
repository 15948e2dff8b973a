import { APP_NAME } from "@rondara/functions/domain/appIdentity";
import { calculateBalances, calculateTransfers } from "@rondara/functions/domain/balances";
import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { getCalendarDate } from "@rondara/functions/domain/dates";
import { renderLogoSvg } from "@rondara/functions/domain/logo";
import { calculatePot } from "@rondara/functions/domain/money";
import { countSettledRounds } from "@rondara/functions/domain/rounds";
import escapeHtml from "escape-html";

import { COLORS } from "../../Theme";
import { STATEMENT_STYLES } from "../../Theme/statementStyles";
import { listRoundContributions } from "./statement";

const BALANCE_FIELDS = ["paid", "received", "unconfirmed", "unsent"];

/** The only place where text enters the markup. */
function renderElement(tagName, text) {
  return `<${tagName}><bdi>${escapeHtml(text ?? "")}</bdi></${tagName}>`;
}

function renderTable(title, header, rows) {
  const renderRow = (cells, tagName) =>
    `<tr>${cells.map((cell) => renderElement(tagName, cell)).join("")}</tr>`;
  return `<section>${renderElement("h2", title)}<table>
    <thead>${renderRow(header, "th")}</thead>
    <tbody>${rows.map((row) => renderRow(row, "td")).join("")}</tbody>
  </table></section>`;
}

function renderSummary(pool, { t, formatMoney, formatName, formatRate }) {
  const total = pool.rounds.length;
  const figures = [
    [t("terms.potEachRound"), formatMoney(calculatePot(pool.amount, total), pool.currency)],
    [t("terms.fields.amount"), formatRate(pool)],
    [t("terms.fields.captain"), formatName(pool, pool.captainId)],
    [
      t(`status.${pool.status}`),
      t("pool.roundsSettled", { settled: countSettledRounds(pool.rounds), total }),
    ],
  ];
  const items = figures.map(
    ([label, value]) => `<div>${renderElement("dt", label)}${renderElement("dd", value)}</div>`,
  );
  return `<dl>${items.join("")}</dl>`;
}

function renderBalances({ pool, contributions, now }, { t, formatMoney, formatName }) {
  const balances = calculateBalances(pool, contributions, now);
  const balancesTable = renderTable(
    t("balances.title"),
    [t("status.member"), ...BALANCE_FIELDS.map((field) => t(`balances.${field}`))],
    balances.map((balance) => [
      formatName(pool, balance.userId),
      ...BALANCE_FIELDS.map((field) => formatMoney(balance[field], pool.currency)),
    ]),
  );
  const transfers = pool.status === POOL_STATUS.CANCELLED ? calculateTransfers(balances) : [];
  if (transfers.length === 0) return balancesTable;

  const transfersTable = renderTable(
    t("balances.settleUp"),
    ["payer", "recipient", "amount"].map((column) => t(`statement.columns.${column}`)),
    transfers.map(({ fromUserId, toUserId, amount }) => [
      formatName(pool, fromUserId),
      formatName(pool, toUserId),
      formatMoney(amount, pool.currency),
    ]),
  );
  return balancesTable + transfersTable;
}

function renderRound({ pool, contributions }, round, { t, formatDate, formatName, joinPhrases }) {
  const formatInstant = (instant) => instant && formatDate(getCalendarDate(instant), "medium");
  return renderTable(
    joinPhrases(
      t("pool.round", { round: round.index + 1 }),
      formatName(pool, round.recipientUserId),
      formatDate(round.dueDate, "long"),
    ),
    ["payer", "status", "method", "sentAt", "confirmedAt", "note"].map((column) =>
      t(`statement.columns.${column}`),
    ),
    listRoundContributions(pool, contributions, round).map(
      ({ payerUserId, status, method, sentAt, confirmedAt, note }) => [
        formatName(pool, payerUserId),
        t(`statement.statuses.${status}`),
        method && t(`methods.${method}`),
        formatInstant(sentAt),
        formatInstant(confirmedAt),
        note,
      ],
    ),
  );
}

export function buildStatementHtml(statement, localeContext) {
  const { t, direction, language, formatDate, joinPhrases } = localeContext;
  const { pool, now } = statement;
  return `<!doctype html>
<html lang="${language}" dir="${direction}">
  <head><meta charset="utf-8"><style>${STATEMENT_STYLES}</style></head>
  <body>
    <header>
      ${renderLogoSvg({ size: 40, color: COLORS.navy, accentColor: COLORS.goldEdge })}
      ${renderElement("strong", APP_NAME)}
      ${renderElement("span", joinPhrases(t("statement.title"), formatDate(getCalendarDate(now), "long")))}
    </header>
    ${renderElement("h1", pool.name)}
    ${renderSummary(pool, localeContext)}
    ${renderBalances(statement, localeContext)}
    ${pool.rounds.map((round) => renderRound(statement, round, localeContext)).join("")}
    ${renderElement("footer", t("statement.footer"))}
  </body>
</html>`;
}
