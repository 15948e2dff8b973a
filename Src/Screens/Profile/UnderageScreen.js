import { APP_NAME } from "@rondara/functions/domain/appIdentity";

import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import Header from "../../Components/Header";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useLocale } from "../../Hooks/useLocale";
import { useDismissUnderageRefusal } from "../../Hooks/useSignIn";

export default function UnderageScreen() {
  const { t } = useLocale();
  const dismissRefusal = useDismissUnderageRefusal();
  return (
    <Screen header={<Header title={APP_NAME} onBack={dismissRefusal} />}>
      <ScrollBody isCentered>
        <EmptyState
          icon="account-clock-outline"
          title={t("errors.underage")}
          message={t("profile.underageMessage")}
        >
          <Button variant="outline" label={t("common.close")} onPress={dismissRefusal} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
