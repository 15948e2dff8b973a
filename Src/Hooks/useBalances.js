import { calculateBalances } from "@rondara/functions/domain/balances";
import { useMemo } from "react";

import { buildMirroredContribution } from "../Store/Selectors/contributionSelectors";
import { useMemberships } from "./usePool";
import { useNow } from "./useSession";

/** Returns the balances as the server has recorded them, or null until every membership is cached. */
export function useBalances(pool) {
  const memberships = useMemberships(pool.id);
  const now = useNow();

  return useMemo(() => {
    if (!pool.memberIds.every((userId) => memberships[userId])) return null;
    const contributions = pool.rounds.flatMap((round) =>
      pool.memberIds
        .filter((userId) => userId !== round.recipientUserId)
        .map((userId) => buildMirroredContribution(pool, round, memberships[userId])),
    );
    return calculateBalances(pool, contributions, now);
  }, [pool, memberships, now]);
}
