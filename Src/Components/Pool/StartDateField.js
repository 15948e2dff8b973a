import { FREQUENCY } from "@rondara/functions/domain/constants";
import { getDueDate } from "@rondara/functions/domain/schedule";
import { getStartDateRange } from "@rondara/functions/domain/terms";

import { useLocale } from "../../Hooks/useLocale";
import { useToday } from "../../Hooks/useSession";
import DateField from "../Fields/DateField";

/** For a semimonthly pool, a chosen date moves forward to the next payday. */
export default function StartDateField({ frequency, allowsPast, onChange, ...fieldProps }) {
  const { t } = useLocale();
  const today = useToday();
  const { min, max } = getStartDateRange(today);
  return (
    <DateField
      label={t("terms.fields.startDate")}
      hint={frequency === FREQUENCY.SEMIMONTHLY ? t("wizard.paydayHint") : null}
      min={allowsPast ? min : today}
      max={max}
      onChange={(startDate) => onChange(getDueDate({ startDate, frequency }, 0))}
      {...fieldProps}
    />
  );
}
