import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { getDueDate } from "@rondara/functions/domain/schedule";

import Caption from "../../../Components/Caption";
import EmptyState from "../../../Components/EmptyState";
import ListRow from "../../../Components/ListRow";
import NumberDisc from "../../../Components/NumberDisc";
import PotCard from "../../../Components/Pool/PotCard";
import RowGroup from "../../../Components/RowGroup";
import ScrollBody from "../../../Components/ScrollBody";
import { useLocale } from "../../../Hooks/useLocale";
import { COLORS } from "../../../Theme";
import { listIndexes } from "../../../Utils/collections";

/** The Rounds tab of a pool that has not started. */
export default function PlannedRoundsTab({ pool }) {
  const { t, formatDate, formatNameOrYou } = useLocale();

  if (pool.status === POOL_STATUS.CANCELLED) {
    return (
      <ScrollBody>
        <EmptyState
          icon="cancel"
          tone="neutral"
          title={t("closed.cancelled.title")}
          message={t("closed.cancelledDraft")}
        />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <PotCard terms={pool} memberCount={pool.seats} />
      <Caption isCentered>{t("rounds.planned")}</Caption>
      <RowGroup>
        {listIndexes(pool.seats).map((index) => {
          const userId = pool.memberIds[index];
          return (
            <ListRow
              key={index}
              leading={<NumberDisc number={index + 1} />}
              title={userId ? formatNameOrYou(pool, userId) : t("rounds.openSeat")}
              titleColor={userId ? COLORS.text : COLORS.textSecondary}
              subtitle={formatDate(getDueDate(pool, index), "weekday")}
            />
          );
        })}
      </RowGroup>
    </ScrollBody>
  );
}
