import { CONTRIBUTION_ACTION } from "@rondara/functions/domain/constants";

import ConfirmSheet from "../../../Components/Sheets/ConfirmSheet";
import { useEnqueueAction } from "../../../Hooks/useContributions";
import { useLocale } from "../../../Hooks/useLocale";

export default function CompletePoolSheet({ contributions, onClose }) {
  const { t } = useLocale();
  const enqueueAction = useEnqueueAction();

  function confirmShares() {
    enqueueAction({ action: CONTRIBUTION_ACTION.CONFIRM, contributions });
    onClose();
  }

  return (
    <ConfirmSheet
      icon="flag-checkered"
      title={t("completePool.title")}
      consequences={[t("completePool.lastShares"), t("completePool.final")]}
      confirmLabel={t("completePool.action")}
      onConfirm={confirmShares}
      onClose={onClose}
    />
  );
}
