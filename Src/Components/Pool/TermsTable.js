import { getDueDate } from "@rondara/functions/domain/schedule";

import { useLocale } from "../../Hooks/useLocale";
import RowGroup from "../RowGroup";
import ValueRow from "../ValueRow";

/** `terms` may be a pool's preview, which also has `captainName`. */
export default function TermsTable({ terms }) {
  const { t, formatCount, formatDate, formatRate } = useLocale();
  const values = {
    name: terms.name,
    captain: terms.captainName,
    goal: terms.goal,
    amount: formatRate(terms),
    seats: formatCount(terms.seats),
    runs: t("terms.dateRange", {
      start: formatDate(terms.startDate),
      end: formatDate(getDueDate(terms, terms.seats - 1)),
    }),
    paperRoundCount: terms.paperRoundCount > 0 && formatCount(terms.paperRoundCount),
    swapsRequireApproval: terms.swapsRequireApproval && t("common.yes"),
  };

  return (
    <RowGroup>
      {Object.entries(values).map(
        ([field, value]) =>
          value && <ValueRow key={field} label={t(`terms.fields.${field}`)} value={value} />,
      )}
    </RowGroup>
  );
}
