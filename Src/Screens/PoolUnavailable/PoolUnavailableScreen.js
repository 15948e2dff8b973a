import { SECOND_MS } from "@rondara/functions/domain/durations";
import { useEffect, useState } from "react";

import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import Header from "../../Components/Header";
import LoadingState from "../../Components/LoadingState";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useLocale } from "../../Hooks/useLocale";
import { useIsOnline } from "../../Hooks/useSession";

// A pool that was just created or joined reaches the listener shortly after the call returns.
const SNAPSHOT_TIMEOUT_MS = 5 * SECOND_MS;

export default function PoolUnavailableScreen({ navigation }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), SNAPSHOT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen header={<Header title={t("terms.fields.name")} />}>
      <ScrollBody>
        {hasTimedOut && isOnline ? (
          <EmptyState
            icon="circle-off-outline"
            title={t("pool.unavailableTitle")}
            message={t("pool.unavailableMessage")}
          >
            <Button label={t("common.backToPools")} onPress={() => navigation.popTo("Home")} />
          </EmptyState>
        ) : (
          <LoadingState />
        )}
      </ScrollBody>
    </Screen>
  );
}
