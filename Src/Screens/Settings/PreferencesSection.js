import { useNavigation } from "@react-navigation/native";
import { REMINDER_LEAD_DAYS } from "@rondara/functions/domain/constants";
import { useState } from "react";

import ListRow from "../../Components/ListRow";
import ChoiceSheet from "../../Components/Sheets/ChoiceSheet";
import LanguageSheet from "../../Components/Sheets/LanguageSheet";
import SwitchRow from "../../Components/SwitchRow";
import { useLocale } from "../../Hooks/useLocale";
import { useIsOnline, useProfile } from "../../Hooks/useSession";
import { useUpdateSettings } from "../../Hooks/useSettings";
import { LANGUAGE_NAMES } from "../../Locales/i18n";
import SettingsSection from "./SettingsSection";

export default function PreferencesSection() {
  const { t, language, joinPhrases } = useLocale();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const updateSettings = useUpdateSettings();
  const { reminderLeadDays, emailEnabled, paymentMethods } = useProfile();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const offlineReason = isOnline ? null : t("offline.actionDisabled");
  const methodNames = joinPhrases(...paymentMethods.map(({ type }) => t(`methods.${type}`)));

  return (
    <>
      <SettingsSection title={t("settings.preferences")}>
        <ListRow
          icon="translate"
          title={t("settings.language")}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheetName("language")}
        />
        <ListRow
          icon="bell-ring-outline"
          title={t("settings.remindMe")}
          subtitle={offlineReason}
          value={t(`settings.leadDays.${reminderLeadDays}`)}
          disabled={!isOnline}
          onPress={() => setOpenSheetName("reminderLead")}
        />
        <ListRow
          icon="wallet-outline"
          title={t("paymentMethods.title")}
          value={paymentMethods.length > 0 ? methodNames : t("common.none")}
          onPress={() => navigation.navigate("PaymentMethods")}
        />
        <SwitchRow
          icon="email-outline"
          title={t("settings.emails")}
          subtitle={offlineReason ?? t("settings.emailsHint")}
          isDisabled={!isOnline}
          value={emailEnabled}
          onChange={(value) => updateSettings({ emailEnabled: value })}
        />
      </SettingsSection>
      {openSheetName === "language" && <LanguageSheet onClose={closeSheet} />}
      {openSheetName === "reminderLead" && (
        <ChoiceSheet
          title={t("settings.remindMe")}
          subtitle={t("settings.remindMeHint")}
          options={REMINDER_LEAD_DAYS.map((value) => ({
            value,
            label: t(`settings.leadDays.${value}`),
          }))}
          value={reminderLeadDays}
          onChange={(value) => updateSettings({ reminderLeadDays: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
