import { CONTRIBUTION_STATUS, POOL_STATUS } from "@rondara/functions/domain/constants";
import { isRoundOverdue } from "@rondara/functions/domain/rounds";

import { useNow } from "../../Hooks/useSession";
import StatusPill from "../StatusPill";

/** A late share that was sent keeps reading "Sent". Its round carries the overdue badge. */
export default function ContributionPill({ pool, round, contribution }) {
  const now = useNow();
  if (contribution.isQueued) return <StatusPill status="queued" />;

  const isOverdue =
    pool.status === POOL_STATUS.ACTIVE &&
    contribution.status === CONTRIBUTION_STATUS.PENDING &&
    isRoundOverdue(round, now);
  return <StatusPill status={isOverdue ? "overdue" : contribution.status} />;
}
