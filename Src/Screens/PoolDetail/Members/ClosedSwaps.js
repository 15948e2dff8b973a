import { getSwapStatus } from "@rondara/functions/domain/swaps";
import { StyleSheet, View } from "react-native";

import ListRow from "../../../Components/ListRow";
import RowGroup from "../../../Components/RowGroup";
import SectionTitle from "../../../Components/SectionTitle";
import { useLocale } from "../../../Hooks/useLocale";
import { useNow } from "../../../Hooks/useSession";
import { useClosedSwapRequests } from "../../../Hooks/useSwapRequests";
import { SPACING } from "../../../Theme";

export default function ClosedSwaps({ pool }) {
  const { t, formatDay, formatShortName, joinPhrases } = useLocale();
  const now = useNow();
  const swapRequests = useClosedSwapRequests(pool.id);
  if (swapRequests.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionTitle title={t("swap.recent")} />
      <RowGroup>
        {swapRequests.map((swapRequest) => (
          <ListRow
            key={swapRequest.id}
            icon="swap-horizontal"
            title={t("swap.parties", {
              from: formatShortName(pool, swapRequest.fromUserId),
              to: formatShortName(pool, swapRequest.toUserId),
            })}
            subtitle={joinPhrases(
              t(`swap.outcomes.${getSwapStatus(swapRequest, now)}`),
              formatDay(swapRequest.decidedAt ?? swapRequest.expiresAt),
            )}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
