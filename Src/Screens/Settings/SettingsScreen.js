import { useState } from "react";

import BottomBar from "../../Components/BottomBar";
import Caption from "../../Components/Caption";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useDependencies } from "../../Hooks/useDependencies";
import { useLocale } from "../../Hooks/useLocale";
import { useIsModerator } from "../../Hooks/useModeration";
import { useProfile } from "../../Hooks/useSession";
import { COLORS } from "../../Theme";
import LockRow from "./LockRow";
import PreferencesSection from "./PreferencesSection";
import SettingsHeader from "./SettingsHeader";
import SettingsSection from "./SettingsSection";
import SignOutSheet from "./SignOutSheet";

const ARTICLE_ICONS = {
  howPoolsWork: "shield-check-outline",
  terms: "text-box-outline",
  privacy: "eye-lock-outline",
};

export default function SettingsScreen({ navigation }) {
  const { config } = useDependencies();
  const { t, formatCount } = useLocale();
  const blockedCount = useProfile().blockedUserIds.length;
  const isModerator = useIsModerator();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen header={<SettingsHeader />}>
      <ScrollBody>
        {isModerator && (
          <SettingsSection title={t("moderation.section")}>
            <ListRow
              icon="flag-outline"
              tone="cream"
              title={t("moderation.title")}
              onPress={() => navigation.navigate("Reports")}
            />
          </SettingsSection>
        )}
        <PreferencesSection />
        <SettingsSection title={t("settings.privacy")}>
          <LockRow />
          <ListRow
            icon="account-cancel-outline"
            title={t("block.listTitle")}
            value={blockedCount > 0 ? formatCount(blockedCount) : t("common.none")}
            onPress={() => navigation.navigate("BlockedUsers")}
          />
          {Object.entries(ARTICLE_ICONS).map(([article, icon]) => (
            <ListRow
              key={article}
              icon={icon}
              title={t(`articles.${article}.title`)}
              onPress={() => navigation.navigate("Article", { article })}
            />
          ))}
        </SettingsSection>
        <RowGroup>
          <ListRow
            icon="logout"
            title={t("settings.signOut")}
            onPress={() => setIsSigningOut(true)}
          />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t("deleteAccount.title")}
            titleColor={COLORS.danger}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </RowGroup>
        <Caption isCentered>{t("settings.version", { version: config.version })}</Caption>
      </ScrollBody>
      <BottomBar />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
