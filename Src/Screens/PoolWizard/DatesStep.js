import { MAX_SEATS } from "@rondara/functions/domain/limits";
import { getDueDate } from "@rondara/functions/domain/schedule";
import { useState } from "react";

import Button from "../../Components/Button";
import Stepper from "../../Components/Fields/Stepper";
import StartDateField from "../../Components/Pool/StartDateField";
import RowGroup from "../../Components/RowGroup";
import SwitchRow from "../../Components/SwitchRow";
import { useLocale } from "../../Hooks/useLocale";

function MoreOptions({ form }) {
  const { t } = useLocale();
  const { paperRoundCount, seats } = form.values;
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t("terms.fields.swapsRequireApproval")}
          subtitle={t("wizard.swapApprovalHint")}
          {...form.bindField("swapsRequireApproval")}
        />
        <SwitchRow
          title={t("wizard.import")}
          subtitle={t("wizard.importHint")}
          value={paperRoundCount > 0}
          onChange={(isImported) => form.setFieldValue("paperRoundCount", isImported ? 1 : 0)}
        />
      </RowGroup>
      {paperRoundCount > 0 && (
        <Stepper
          label={t("terms.fields.paperRoundCount")}
          hint={t("wizard.paperRoundsHint")}
          min={1}
          max={seats - 1}
          {...form.bindField("paperRoundCount")}
        />
      )}
    </>
  );
}

export default function DatesStep({ form, minSeats }) {
  const { t, formatDate } = useLocale();
  const { frequency, seats, paperRoundCount, swapsRequireApproval } = form.values;
  const [showsOptions, setShowsOptions] = useState(swapsRequireApproval || paperRoundCount > 0);
  const lastDate = formatDate(getDueDate(form.values, seats - 1), "long");

  return (
    <>
      <StartDateField
        frequency={frequency}
        allowsPast={paperRoundCount > 0}
        {...form.bindField("startDate")}
      />
      <Stepper
        label={t("terms.fields.seats")}
        hint={t("wizard.seatsHint", { date: lastDate })}
        min={minSeats}
        max={MAX_SEATS}
        {...form.bindField("seats")}
      />
      {showsOptions ? (
        <MoreOptions form={form} />
      ) : (
        <Button
          variant="link"
          icon="tune-variant"
          label={t("wizard.moreOptions")}
          onPress={() => setShowsOptions(true)}
        />
      )}
    </>
  );
}
