import { StatusBar } from "expo-status-bar";

import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import ScrollBody from "../../Components/ScrollBody";
import { useLocale } from "../../Hooks/useLocale";
import { useQueuedActionCount } from "../../Hooks/useSession";

/** Shown after a render error or a failed listener. Retrying mounts the screens and listeners anew. */
export default function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useLocale();
  const count = useQueuedActionCount();
  return (
    <ScrollBody isCentered>
      <StatusBar style="dark" />
      <EmptyState icon="lifebuoy" title={t("recovery.title")} message={t("recovery.message")}>
        {count > 0 && (
          <Banner icon="cloud-upload-outline" message={t("recovery.queueKept", { count })} />
        )}
        <Button icon="refresh" label={t("common.tryAgain")} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </ScrollBody>
  );
}
