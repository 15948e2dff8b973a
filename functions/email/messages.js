import { EMAIL_TYPE } from "../domain/constants.js";
import { formatCalendarDate } from "../domain/dates.js";
import { getFormatLocale } from "../domain/languages.js";
import { formatAmount } from "../domain/money.js";
import { createTranslator } from "../lib/translator.js";
import { renderEmail } from "./layout.js";

const DATE_OPTIONS = { weekday: "long", month: "long", day: "numeric" };

export function renderSignInEmail(code, language) {
  const t = createTranslator(language);
  return renderEmail({
    language,
    subject: t("signIn.subject"),
    body: t("signIn.body"),
    highlight: code,
    footer: t("signIn.footer"),
  });
}

/** Renders an outbox entry in the language of `user`. `actor` is null for a deleted account. */
export function renderPoolEmail({ email, pool, actor, user }) {
  const language = user.locale;
  const locale = getFormatLocale(language, user.country);
  const t = createTranslator(language);
  const values = {
    name: actor?.displayName ?? t("formerMember"),
    pool: pool.name,
    amount: formatAmount(pool.amount, { currency: pool.currency, locale }),
    date: formatCalendarDate(email.dueDate ?? pool.startDate, locale, DATE_OPTIONS),
  };
  return renderEmail({
    language,
    subject: t(`emails.${email.type}.subject`, values),
    body: t(`emails.${email.type}.body`, values),
    highlight: email.type === EMAIL_TYPE.REMINDER ? values.amount : null,
    footer: t("emails.footer"),
  });
}
