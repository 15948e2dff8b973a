import { parse } from "papaparse";

import { i18n } from "../../Locales/i18n";
import { createFormatters } from "../formatters";
import { buildStatementCsv } from "./csv";
import { buildStatementHtml } from "./html";
import { getStatementFileName } from "./statement";

const NOW = new Date("2027-01-09T12:00").getTime();

function buildStatement({ poolName = "جمعية", payerName = "Zoé", note = null } = {}) {
  return {
    now: NOW,
    pool: {
      name: poolName,
      status: "active",
      amount: 123456,
      currency: "EUR",
      frequency: "weekly",
      captainId: "recipient",
      memberIds: ["recipient", "payer"],
      displayNames: { payer: payerName },
      rounds: [{ index: 0, recipientUserId: "recipient", dueDate: "2027-01-12", settledAt: null }],
    },
    contributions: [
      {
        payerUserId: "payer",
        recipientUserId: "recipient",
        status: "sent",
        method: "cash",
        note,
        sentAt: NOW,
        confirmedAt: null,
      },
    ],
  };
}

function buildLocaleContext(locale = "en-US") {
  const context = {
    t: i18n.getFixedT(locale),
    locale,
    language: locale.slice(0, 2),
    today: "2027-01-09",
  };
  return { ...context, ...createFormatters(context) };
}

const readCsvRow = (overrides, locale) =>
  parse(buildStatementCsv(buildStatement(overrides), buildLocaleContext(locale))).data[1];

describe("the CSV", () => {
  it("has one row per contribution", () => {
    expect(readCsvRow()).toEqual([
      "جمعية",
      "1",
      "2027-01-12",
      "Former member",
      "Zoé",
      "1234.56",
      "EUR",
      "Sent, not confirmed",
      "Cash",
      "2027-01-09",
      "",
      "",
    ]);
  });

  it("starts with a byte order mark", () => {
    expect(buildStatementCsv(buildStatement(), buildLocaleContext())).toMatch(/^\uFEFF"Pool"/);
  });

  it("uses semicolons where the decimal separator is a comma", () => {
    expect(buildStatementCsv(buildStatement(), buildLocaleContext("fr-FR"))).toContain(
      '"Zoé";"1234,56";"EUR"',
    );
  });

  it("uses ASCII digits in Arabic", () => {
    expect(readCsvRow({}, "ar-EG")[5]).toBe("1234.56");
  });

  it.each([
    ["=1+1", "'=1+1"],
    ["@SUM(A1)", "'@SUM(A1)"],
    ["<b>x</b>", "<b>x</b>"],
    ['a, "b"; c', 'a, "b"; c'],
  ])("keeps the note %s as text", (note, expected) => {
    expect(readCsvRow({ note }).at(-1)).toBe(expected);
  });

  it("keeps a name that looks like a formula as text", () => {
    expect(readCsvRow({ payerName: "=1+1" })[4]).toBe("'=1+1");
  });
});

it.each([
  [{ poolName: "جمعية" }, "<bdi>جمعية</bdi>"],
  [{ payerName: "Zoé" }, "<bdi>Zoé</bdi>"],
  [{ note: "=1+1" }, "<bdi>=1+1</bdi>"],
  [{ note: "<b>x</b>" }, "<bdi>&lt;b&gt;x&lt;/b&gt;</bdi>"],
  [{ payerName: "<b>x</b>" }, "<bdi>&lt;b&gt;x&lt;/b&gt;</bdi>"],
])("keeps %j as text in the PDF's HTML", (overrides, expected) => {
  expect(buildStatementHtml(buildStatement(overrides), buildLocaleContext())).toContain(expected);
});

it.each([
  ["جمعية", "جمعية 2027-01-09.csv"],
  ["Zoé", "Zoé 2027-01-09.csv"],
  ["../a/b: 100%", "a b 100 2027-01-09.csv"],
])("names the file of the pool %j", (poolName, expected) => {
  expect(getStatementFileName(buildStatement({ poolName }), "csv")).toBe(expected);
});
