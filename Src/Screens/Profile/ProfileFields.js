import PickerField from "../../Components/Fields/PickerField";
import TextField from "../../Components/Fields/TextField";
import { useLocale } from "../../Hooks/useLocale";
import { listCountryOptions } from "../../Utils/displayNames";

/** The name and country fields, with `children` between them. */
export default function ProfileFields({ form, children }) {
  const { t, language } = useLocale();
  return (
    <>
      <TextField
        label={t("profile.name")}
        hint={t("profile.nameHint")}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        {...form.bindField("displayName")}
      />
      {children}
      <PickerField
        label={t("profile.country")}
        hint={t("profile.countryHint")}
        icon="earth"
        options={listCountryOptions(language)}
        {...form.bindField("country")}
      />
    </>
  );
}
