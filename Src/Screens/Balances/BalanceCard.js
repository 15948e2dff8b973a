import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { StyleSheet } from "react-native";

import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import MemberAvatar from "../../Components/MemberAvatar";
import Pill from "../../Components/Pill";
import StatTiles from "../../Components/StatTiles";
import { useLocale } from "../../Hooks/useLocale";
import { useUserId } from "../../Hooks/useSession";

function NetPill({ balance: { userId, net }, currency }) {
  const { t, formatMoney } = useLocale();
  const isOwn = useUserId() === userId;
  const amount = formatMoney(Math.abs(net), currency);

  if (net > 0) {
    const label = t(isOwn ? "balances.youAreOwed" : "balances.isOwed", { amount });
    return <Pill icon="arrow-down" tone="success" label={label} />;
  }
  if (net < 0) {
    const label = t(isOwn ? "balances.youOwe" : "balances.owes", { amount });
    return <Pill icon="arrow-up" tone="danger" label={label} />;
  }
  return <Pill icon="equal" tone="neutral" label={t("balances.even")} />;
}

export default function BalanceCard({ pool, balance }) {
  const { t, formatMoney, formatNameOrYou, formatShortName, joinPhrases } = useLocale();
  const { userId } = balance;
  const isActive = pool.status === POOL_STATUS.ACTIVE;
  const fields = isActive ? ["paid", "received", "unsent"] : ["paid", "received"];
  const describeShares = (key, amount, recipientIds) =>
    t(key, {
      amount: formatMoney(amount, pool.currency),
      names: joinPhrases(...recipientIds.map((id) => formatShortName(pool, id))),
    });

  return (
    <Card isPadded>
      <ListRow
        leading={<MemberAvatar pool={pool} userId={userId} />}
        title={formatNameOrYou(pool, userId)}
        badge={!isActive && <NetPill balance={balance} currency={pool.currency} />}
        style={styles.member}
      />
      <StatTiles
        stats={fields.map((field) => ({
          label: t(`balances.${field}`),
          value: formatMoney(balance[field], pool.currency),
        }))}
      />
      {balance.unconfirmed > 0 && (
        <Banner
          icon="send"
          tone="info"
          message={describeShares(
            "balances.unconfirmedTo",
            balance.unconfirmed,
            balance.unconfirmedRecipientIds,
          )}
        />
      )}
      {balance.overdue > 0 && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={describeShares(
            "balances.overdueTo",
            balance.overdue,
            balance.overdueRecipientIds,
          )}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  member: { paddingHorizontal: 0, paddingVertical: 0 },
});
