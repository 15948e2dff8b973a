import { FREQUENCY } from "@rondara/functions/domain/constants";
import { parseAmount } from "@rondara/functions/domain/money";
import { getDefaultStartDate, getDueDate } from "@rondara/functions/domain/schedule";

import Banner from "../../Components/Banner";
import PickerField from "../../Components/Fields/PickerField";
import TextField from "../../Components/Fields/TextField";
import { useLocale } from "../../Hooks/useLocale";
import { useToday } from "../../Hooks/useSession";
import { validateValues } from "./termsForm";

/** Shows the amount as it was read, so that a misread separator is visible. */
function AmountEcho({ values }) {
  const { t, locale, formatRate } = useLocale();
  const today = useToday();
  if (validateValues(values, { locale, today }).amountText) return null;

  const amount = parseAmount(values.amountText, { currency: values.currency, locale });
  return (
    <Banner
      icon="hand-coin-outline"
      tone="pale"
      message={t("wizard.amountEcho", { rate: formatRate({ ...values, amount }) })}
    />
  );
}

export default function AmountStep({ form }) {
  const { t, formatCount } = useLocale();
  const today = useToday();
  const { values } = form;

  // A start date that is still the default follows the frequency. A chosen one is kept if it fits.
  function changeFrequency(frequency) {
    const hasDefaultDate = values.startDate === getDefaultStartDate(values.frequency, today);
    const startDate = hasDefaultDate
      ? getDefaultStartDate(frequency, today)
      : getDueDate({ ...values, frequency }, 0);
    form.setValues({ ...values, frequency, startDate });
  }

  return (
    <>
      <TextField
        isLeftToRight
        label={t("wizard.amount")}
        placeholder={formatCount(0)}
        inputMode="decimal"
        suffix={values.currency}
        {...form.bindField("amountText")}
      />
      <PickerField
        label={t("terms.fields.frequency")}
        icon="calendar-sync-outline"
        options={Object.values(FREQUENCY).map((value) => ({
          value,
          label: t(`frequency.${value}`),
        }))}
        value={values.frequency}
        onChange={changeFrequency}
      />
      <AmountEcho values={values} />
    </>
  );
}
