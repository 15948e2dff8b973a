import { LOG_TYPE } from "@rondara/functions/domain/constants";
import { listChangedTerms } from "@rondara/functions/domain/terms";

export const LOG_APPEARANCES = {
  [LOG_TYPE.CREATED]: { icon: "creation", tone: "cream" },
  [LOG_TYPE.APPROVED]: { icon: "account-check-outline", tone: "success" },
  [LOG_TYPE.DECLINED]: { icon: "account-cancel-outline", tone: "neutral" },
  [LOG_TYPE.REMOVED]: { icon: "account-remove-outline", tone: "danger" },
  [LOG_TYPE.LEFT]: { icon: "exit-to-app", tone: "neutral" },
  [LOG_TYPE.REORDERED]: { icon: "swap-vertical", tone: "pale" },
  [LOG_TYPE.DRAWN]: { icon: "dice-5-outline", tone: "cream" },
  [LOG_TYPE.TERMS_EDITED]: { icon: "pencil-outline", tone: "warning" },
  [LOG_TYPE.INVITES_OPENED]: { icon: "lock-open-variant-outline", tone: "pale" },
  [LOG_TYPE.INVITES_CLOSED]: { icon: "lock-outline", tone: "pale" },
  [LOG_TYPE.CODE_REGENERATED]: { icon: "refresh", tone: "pale" },
  [LOG_TYPE.STARTED]: { icon: "flag-checkered", tone: "cream" },
  [LOG_TYPE.SWAP]: { icon: "swap-horizontal", tone: "info" },
  [LOG_TYPE.SWAP_APPROVED]: { icon: "swap-horizontal", tone: "info" },
  [LOG_TYPE.SWAP_DECLINED]: { icon: "swap-horizontal", tone: "neutral" },
  [LOG_TYPE.ROUND_SETTLED]: { icon: "check-all", tone: "success" },
  [LOG_TYPE.ROUND_REOPENED]: { icon: "undo", tone: "warning" },
  [LOG_TYPE.COMPLETED]: { icon: "check-decagram", tone: "success" },
  [LOG_TYPE.CANCELLED]: { icon: "cancel", tone: "danger" },
  [LOG_TYPE.REPEATED]: { icon: "autorenew", tone: "cream" },
};

function formatTerm(terms, field, { t, formatCount, formatDate, formatMoney }) {
  const value = terms[field];
  if (field === "amount") return formatMoney(value, terms.currency);
  if (field === "frequency") return t(`frequency.${value}`);
  if (field === "startDate") return formatDate(value, "medium");
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  if (typeof value === "number") return formatCount(value);
  return value ?? t("common.none");
}

function listDetailLines(
  { previousTerms, nextTerms, memberIds, startDate, paperRoundCount },
  pool,
  localeContext,
) {
  const { t, formatCount, formatDate, formatShortName, joinPhrases } = localeContext;
  if (previousTerms) {
    return listChangedTerms(previousTerms, nextTerms).map((field) =>
      t("log.termChange", {
        field: t(`terms.fields.${field}`),
        previous: formatTerm(previousTerms, field, localeContext),
        next: formatTerm(nextTerms, field, localeContext),
      }),
    );
  }
  const formatTurn = (userId, index) =>
    `${formatCount(index + 1)}\u00A0${formatShortName(pool, userId)}`;
  return [
    memberIds && t("log.order", { names: joinPhrases(...memberIds.map(formatTurn)) }),
    startDate && t("home.firstDue", { date: formatDate(startDate) }),
    paperRoundCount > 0 && t("join.paperRounds", { count: paperRoundCount }),
  ].filter(Boolean);
}

/** Builds the sentence when it is shown, so it follows the language and erased names. */
export function describeLogEntry({ type, actorUserId, detail }, pool, localeContext) {
  const { t, formatName } = localeContext;
  return {
    sentence: t(`log.types.${type}`, {
      actor: formatName(pool, actorUserId),
      name: formatName(pool, detail.userId),
      from: formatName(pool, detail.fromUserId),
      to: formatName(pool, detail.toUserId),
      round: detail.roundIndex + 1,
    }),
    detailLines: listDetailLines(detail, pool, localeContext),
  };
}
