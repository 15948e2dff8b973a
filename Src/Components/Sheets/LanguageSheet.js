import { useChooseLanguage, useLocale } from "../../Hooks/useLocale";
import { LANGUAGE_NAMES } from "../../Locales/i18n";
import ChoiceSheet from "./ChoiceSheet";

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export default function LanguageSheet({ onClose }) {
  const { t, language } = useLocale();
  const chooseLanguage = useChooseLanguage();
  return (
    <ChoiceSheet
      title={t("settings.language")}
      options={OPTIONS}
      value={language}
      onChange={chooseLanguage}
      onClose={onClose}
    />
  );
}
