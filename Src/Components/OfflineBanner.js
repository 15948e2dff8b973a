import { StyleSheet } from "react-native";

import { useLocale } from "../Hooks/useLocale";
import { useIsOnline, useQueuedActionCount, useSessionStage } from "../Hooks/useSession";
import { SPACING } from "../Theme";
import Banner from "./Banner";

function OfflineMessage() {
  const { t } = useLocale();
  const count = useQueuedActionCount();
  const hasAccount = useSessionStage() === "ready";
  const accountMessage = count > 0 ? t("offline.bannerQueued", { count }) : t("offline.banner");
  return (
    <Banner
      isCompact
      icon="cloud-off-outline"
      message={hasAccount ? accountMessage : t("offline.title")}
      style={styles.banner}
    />
  );
}

export default function OfflineBanner() {
  return !useIsOnline() && <OfflineMessage />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginTop: SPACING.md },
});
