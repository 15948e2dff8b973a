import { POOL_STATUS } from "@rondara/functions/domain/constants";

import Header from "../../Components/Header";
import List from "../../Components/List";
import LoadingState from "../../Components/LoadingState";
import Screen from "../../Components/Screen";
import { useBalances } from "../../Hooks/useBalances";
import { useLocale } from "../../Hooks/useLocale";
import { useUserId } from "../../Hooks/useSession";
import { sortByKey } from "../../Utils/collections";
import BalanceCard from "./BalanceCard";
import Transfers from "./Transfers";

/** Reads the memberships that Pool Detail, below it in the stack, keeps up to date. */
export default function BalancesScreen({ pool }) {
  const { t } = useLocale();
  const ownUserId = useUserId();
  const balances = useBalances(pool);
  const showsTransfers = balances && pool.status === POOL_STATUS.CANCELLED;
  // The user first, then whoever is furthest behind.
  const getRank = ({ userId, overdue }) => (userId === ownUserId ? -Infinity : -overdue);

  return (
    <Screen header={<Header title={t("balances.title")} subtitle={pool.name} />}>
      <List
        hasGaps
        data={sortByKey(balances ?? [], getRank)}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <BalanceCard pool={pool} balance={item} />}
        ListHeaderComponent={showsTransfers ? <Transfers pool={pool} balances={balances} /> : null}
        ListEmptyComponent={LoadingState}
      />
    </Screen>
  );
}
