import { SWAP_STATUS } from "@rondara/functions/domain/constants";
import { getSwapDeciderId } from "@rondara/functions/domain/swaps";

import AppText from "../../../Components/AppText";
import Button from "../../../Components/Button";
import ButtonPair from "../../../Components/ButtonPair";
import Card from "../../../Components/Card";
import { useLocale } from "../../../Hooks/useLocale";
import { useNow, useUserId } from "../../../Hooks/useSession";
import { useCallable } from "../../../Hooks/useTask";
import { useToast } from "../../../Hooks/useToast";
import { COLORS } from "../../../Theme";
import SwapDates from "./SwapDates";

/** Returns the Button props that call `functionName` for the request. */
function useSwapButton(functionName, { poolId, id }) {
  const { showError } = useToast();
  const task = useCallable(functionName, { onError: showError });
  return {
    requiresNetwork: true,
    isLoading: task.isPending,
    onPress: () => task.run({ poolId, swapRequestId: id }),
  };
}

export default function SwapRequestCard({ pool, swapRequest }) {
  const { t, formatShortName } = useLocale();
  const userId = useUserId();
  const deciderId = getSwapDeciderId(swapRequest, pool, useNow());
  const acceptButton = useSwapButton("acceptSwap", swapRequest);
  const declineButton = useSwapButton("declineSwap", swapRequest);
  const cancelButton = useSwapButton("cancelSwap", swapRequest);
  const { status, fromUserId, fromTurn, toTurn, message } = swapRequest;
  const awaitsCaptain = status === SWAP_STATUS.AWAITING_CAPTAIN;

  function getTitle() {
    if (deciderId !== userId)
      return t(awaitsCaptain ? "swap.waitingForCaptain" : "swap.waitingFor", {
        name: formatShortName(pool, deciderId),
      });
    return t(awaitsCaptain ? "tasks.swapApproval" : "swap.asks", {
      name: formatShortName(pool, fromUserId),
    });
  }

  return (
    <Card isPadded>
      <AppText variant="heading">{getTitle()}</AppText>
      {message && (
        <AppText color={COLORS.textSecondary}>{t("common.quoted", { text: message })}</AppText>
      )}
      <SwapDates pool={pool} fromTurn={fromTurn} toTurn={toTurn} />
      {deciderId === userId && (
        <ButtonPair
          secondary={{ ...declineButton, label: t("common.decline") }}
          primary={{ ...acceptButton, label: t(awaitsCaptain ? "common.approve" : "swap.accept") }}
        />
      )}
      {fromUserId === userId && (
        <Button {...cancelButton} variant="outline" label={t("swap.cancel")} />
      )}
    </Card>
  );
}
