import { CONTRIBUTION_ACTION } from "@rondara/functions/domain/constants";
import { getContributionId } from "@rondara/functions/domain/ids";

import Button from "../../../Components/Button";
import TextField from "../../../Components/Fields/TextField";
import Sheet from "../../../Components/Sheets/Sheet";
import { useEnqueueAction } from "../../../Hooks/useContributions";
import { useLocale } from "../../../Hooks/useLocale";
import { useNoteField } from "../../../Hooks/useNoteField";

export default function DisputeSheet({ pool, contribution, onClose }) {
  const { t, formatMoney, formatName } = useLocale();
  const enqueueAction = useEnqueueAction();
  const { note, isValid, fieldProps, clearNote } = useNoteField(getContributionId(contribution));
  const values = {
    name: formatName(pool, contribution.payerUserId),
    amount: formatMoney(pool.amount, pool.currency),
  };

  function disputeShare() {
    enqueueAction({ action: CONTRIBUTION_ACTION.DISPUTE, contributions: [contribution], note });
    clearNote();
    onClose();
  }

  return (
    <Sheet
      title={t("receive.disputeTitle", values)}
      subtitle={t("receive.disputeMessage", values)}
      onClose={onClose}
    >
      <TextField label={t("send.note")} placeholder={t("send.notePlaceholder")} {...fieldProps} />
      <Button
        variant="danger"
        label={t("receive.disputeConfirm")}
        isDisabled={!isValid}
        onPress={disputeShare}
      />
      <Button variant="outline" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
