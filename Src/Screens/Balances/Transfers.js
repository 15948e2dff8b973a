import { calculateTransfers } from "@rondara/functions/domain/balances";
import { StyleSheet, View } from "react-native";

import Caption from "../../Components/Caption";
import ListRow from "../../Components/ListRow";
import MemberAvatar from "../../Components/MemberAvatar";
import RowGroup from "../../Components/RowGroup";
import SectionTitle from "../../Components/SectionTitle";
import { useLocale } from "../../Hooks/useLocale";
import { SPACING } from "../../Theme";

/** Who would pay whom to even out a cancelled pool. */
export default function Transfers({ pool, balances }) {
  const { t, formatMoney, formatName } = useLocale();
  const transfers = calculateTransfers(balances);

  return (
    <View style={styles.section}>
      <SectionTitle title={t("balances.settleUp")} />
      <RowGroup>
        {transfers.length === 0 && (
          <ListRow icon="check-all" tone="success" title={t("balances.allEven")} />
        )}
        {transfers.map(({ fromUserId, toUserId, amount }) => (
          <ListRow
            key={`${fromUserId}-${toUserId}`}
            leading={<MemberAvatar pool={pool} userId={fromUserId} />}
            title={t("balances.transfer", {
              from: formatName(pool, fromUserId),
              to: formatName(pool, toUserId),
              amount: formatMoney(amount, pool.currency),
            })}
          />
        ))}
      </RowGroup>
      <Caption>{t("balances.settleUpHint")}</Caption>
      <SectionTitle title={t("pool.tabs.members")} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
