import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { isPoolClosed } from "@rondara/functions/domain/pools";
import { getCurrentRound } from "@rondara/functions/domain/rounds";
import { useState } from "react";

import Button from "../../../Components/Button";
import CardSegment from "../../../Components/CardSegment";
import List from "../../../Components/List";
import { useRoundSync } from "../../../Hooks/useContributions";
import { useLocale } from "../../../Hooks/useLocale";
import { useNow, useUserId } from "../../../Hooks/useSession";
import ClosedPoolCard from "./ClosedPoolCard";
import ContributionRow from "./ContributionRow";
import { buildRoundItems, listHiddenRounds } from "./roundItems";
import RoundRow from "./RoundRow";
import RoundsFooter from "./RoundsFooter";

/** Rendered outside the list, so that scrolling does not restart the listener. */
function RoundSync({ poolId, recipientUserId }) {
  useRoundSync(poolId, recipientUserId);
  return null;
}

export default function RoundsTab({ pool, focusedRoundIndex, openSheet, onScroll }) {
  const { t } = useLocale();
  const userId = useUserId();
  const now = useNow();
  const [toggledRounds, setToggledRounds] = useState({});
  const [showsAllRounds, setShowsAllRounds] = useState(false);

  const currentRound =
    pool.status === POOL_STATUS.ACTIVE ? getCurrentRound(pool.rounds, now) : null;
  const focusedRound = pool.rounds[focusedRoundIndex];
  const defaultRound = focusedRound?.settledAt === null ? focusedRound : currentRound;
  const isExpanded = (round) => toggledRounds[round.index] ?? round === defaultRound;
  const expandedRounds = pool.rounds.filter(isExpanded);
  const hiddenRounds = showsAllRounds ? [] : listHiddenRounds(pool.rounds, currentRound);
  const items = pool.rounds
    .filter((round) => !hiddenRounds.includes(round))
    .flatMap((round) =>
      buildRoundItems({ memberIds: pool.memberIds, userId }, round, isExpanded(round)),
    );

  function renderItem({ item }) {
    const { round } = item;
    const isHighlighted = round === currentRound;
    if (item.type === "contribution") {
      return (
        <CardSegment isLast={item.isLast} isHighlighted={isHighlighted}>
          <ContributionRow
            pool={pool}
            round={round}
            payerUserId={item.payerUserId}
            openSheet={openSheet}
          />
        </CardSegment>
      );
    }
    return (
      <CardSegment isFirst isLast={!item.isExpanded} isHighlighted={isHighlighted}>
        <RoundRow
          pool={pool}
          round={round}
          isCurrent={isHighlighted}
          isExpanded={item.isExpanded}
          onToggle={() => setToggledRounds({ ...toggledRounds, [round.index]: !item.isExpanded })}
        />
      </CardSegment>
    );
  }

  const listHeader = (
    <>
      {isPoolClosed(pool) && <ClosedPoolCard pool={pool} openSheet={openSheet} />}
      {hiddenRounds.length > 0 && (
        <Button
          variant="link"
          icon="history"
          label={t("rounds.showEarlier", { count: hiddenRounds.length })}
          onPress={() => setShowsAllRounds(true)}
        />
      )}
    </>
  );

  return (
    <>
      {expandedRounds.map(({ recipientUserId }) => (
        <RoundSync key={recipientUserId} poolId={pool.id} recipientUserId={recipientUserId} />
      ))}
      <List
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        onScroll={onScroll}
      />
      {currentRound && (
        <RoundsFooter pool={pool} expandedRounds={expandedRounds} openSheet={openSheet} />
      )}
    </>
  );
}
