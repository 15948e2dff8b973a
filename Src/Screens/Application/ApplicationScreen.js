import { useState } from "react";

import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import ErrorText from "../../Components/ErrorText";
import Header from "../../Components/Header";
import TermsTable from "../../Components/Pool/TermsTable";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import ConfirmSheet from "../../Components/Sheets/ConfirmSheet";
import { useLocale } from "../../Hooks/useLocale";
import { useCallable } from "../../Hooks/useTask";
import { describeApplication } from "../../Utils/applicationStates";

/** What a user who is not a member sees of a pool: their request, or what became of it. */
export default function ApplicationScreen({ navigation, membership }) {
  const { t } = useLocale();
  const { poolId, preview } = membership;
  const { state, icon, tone } = describeApplication(membership);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const withdrawal = useCallable("leavePool", { onSuccess: () => navigation.popTo("Home") });
  const name = preview.captainName ?? t("common.formerMember");

  const footer =
    state === "requested" ? (
      <>
        <Button label={t("common.backToPools")} onPress={() => navigation.popTo("Home")} />
        <Button
          variant="link"
          label={t("application.withdraw")}
          onPress={() => setIsWithdrawing(true)}
        />
      </>
    ) : (
      <>
        <ErrorText message={withdrawal.errorMessage} />
        <Button
          requiresNetwork
          variant="outline"
          label={t("application.dismiss")}
          isLoading={withdrawal.isPending}
          onPress={() => withdrawal.run({ poolId })}
        />
      </>
    );

  return (
    <Screen header={<Header title={preview.name} />}>
      <ScrollBody footer={footer}>
        <EmptyState
          icon={icon}
          tone={tone}
          title={t(`application.${state}.title`)}
          message={t(`application.${state}.message`, { name })}
        />
        <TermsTable terms={preview} />
      </ScrollBody>
      {isWithdrawing && (
        <ConfirmSheet
          isDestructive
          icon="exit-to-app"
          title={t("application.withdrawTitle")}
          consequences={[t("leave.canAskAgain")]}
          confirmLabel={t("application.withdraw")}
          task={withdrawal}
          onConfirm={() => withdrawal.run({ poolId })}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </Screen>
  );
}
