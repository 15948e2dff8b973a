import { CONTRIBUTION_ACTION } from "@rondara/functions/domain/constants";

import { useCompletionCheck, useEnqueueAction } from "../../../Hooks/useContributions";

/** The confirmation that completes the pool cannot be undone, so it asks first. */
export function useConfirmShares(pool, openSheet) {
  const enqueueAction = useEnqueueAction();
  const wouldCompletePool = useCompletionCheck(pool);
  return (contributions) =>
    wouldCompletePool(contributions)
      ? openSheet("completePool", { contributions })
      : enqueueAction({ action: CONTRIBUTION_ACTION.CONFIRM, contributions });
}
