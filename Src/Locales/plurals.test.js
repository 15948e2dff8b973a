// Hermes has no Intl.PluralRules, so these run on the polyfill alone.
delete Intl.PluralRules;
const { i18n } = require("./i18n");

it.each([
  ["en-US", 1, "1 day left"],
  ["en-US", 2, "2 days left"],
  ["es-MX", 1, "Falta 1 día"],
  ["es-MX", 1_000_000, "Faltan 1,000,000 días"],
  ["fr-FR", 0, "Dans 0 jour"],
  ["fr-FR", 2, "Dans 2 jours"],
  ["pt-BR", 3, "Faltam 3 dias"],
  ["ar-EG", 1, "بقي يوم واحد"],
  ["ar-EG", 2, "بقي يومان"],
  ["ar-EG", 3, "بقيت \u2068٣\u2069 أيام"],
  ["ar-EG", 11, "بقي \u2068١١\u2069 يومًا"],
  ["ar-EG", 100, "بقي \u2068١٠٠\u2069 يوم"],
])("selects the plural form in %s for %d", async (locale, count, expected) => {
  await i18n.changeLanguage(locale);

  expect(i18n.t("time.daysLeft", { count })).toBe(expected);
});

it("isolates a Latin name inside an Arabic sentence", async () => {
  await i18n.changeLanguage("ar-EG");

  expect(i18n.t("pool.memberTurn", { name: "Zoé" })).toBe("دور \u2068Zoé\u2069");
});
