import { isRoundSwappable, needsCaptainApproval } from "@rondara/functions/domain/swaps";

import Banner from "../../../Components/Banner";
import Button from "../../../Components/Button";
import ErrorText from "../../../Components/ErrorText";
import TextField from "../../../Components/Fields/TextField";
import Sheet from "../../../Components/Sheets/Sheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useNoteField } from "../../../Hooks/useNoteField";
import { useRequestId } from "../../../Hooks/useRequestId";
import { useNow, useUserId } from "../../../Hooks/useSession";
import { useCallable } from "../../../Hooks/useTask";
import SwapDates from "../Members/SwapDates";

export default function RequestSwapSheet({ pool, toUserId, onClose }) {
  const { t, formatShortName } = useLocale();
  const now = useNow();
  const fromUserId = useUserId();
  const [swapRequestId] = useRequestId();
  const {
    note: message,
    isValid,
    fieldProps,
    clearNote,
  } = useNoteField(`swap_${pool.id}_${toUserId}`);
  const task = useCallable("requestSwap", {
    onSuccess() {
      clearNote();
      onClose();
    },
  });

  const name = formatShortName(pool, toUserId);
  const [fromTurn, toTurn] = [fromUserId, toUserId].map((userId) => pool.memberIds.indexOf(userId));
  const isSwappable = [fromTurn, toTurn].every((index) =>
    isRoundSwappable(pool.rounds[index], now),
  );
  const hintKey = needsCaptainApproval(pool, { fromUserId, toUserId })
    ? "swap.captainHint"
    : "swap.hint";

  return (
    <Sheet title={t("swap.title", { name })} subtitle={t(hintKey, { name })} onClose={onClose}>
      <SwapDates pool={pool} fromTurn={fromTurn} toTurn={toTurn} />
      {isSwappable ? (
        <TextField
          label={t("chat.message")}
          placeholder={t("swap.messagePlaceholder")}
          {...fieldProps}
        />
      ) : (
        <Banner icon="alert-circle-outline" tone="danger" message={t("errors.swapRoundStarted")} />
      )}
      <ErrorText message={task.errorMessage} />
      <Button
        requiresNetwork
        label={t("swap.send")}
        isDisabled={!isSwappable || !isValid}
        isLoading={task.isPending}
        onPress={() => task.run({ poolId: pool.id, swapRequestId, toUserId, message })}
      />
    </Sheet>
  );
}
