import Card from "../../Components/Card";
import PickerField from "../../Components/Fields/PickerField";
import TextField from "../../Components/Fields/TextField";
import ListRow from "../../Components/ListRow";
import { useLocale } from "../../Hooks/useLocale";
import { listCurrencyOptions } from "../../Utils/displayNames";

export default function NameStep({ form, onBrowseGoals }) {
  const { t, language } = useLocale();
  return (
    <>
      <TextField
        label={t("wizard.name")}
        placeholder={t("wizard.namePlaceholder")}
        icon="account-group-outline"
        {...form.bindField("name")}
      />
      <TextField
        isOptional
        label={t("terms.fields.goal")}
        placeholder={t("wizard.goalPlaceholder")}
        icon="flag-outline"
        {...form.bindField("goal")}
      />
      <PickerField
        label={t("terms.fields.currency")}
        icon="cash-multiple"
        options={listCurrencyOptions(language)}
        {...form.bindField("currency")}
      />
      <Card>
        <ListRow
          icon="lightbulb-on-outline"
          tone="cream"
          title={t("wizard.browseGoals")}
          subtitle={t("ideas.subtitle")}
          onPress={onBrowseGoals}
        />
      </Card>
    </>
  );
}
