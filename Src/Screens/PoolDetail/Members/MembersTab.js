import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { findRecipientRound, isRoundSettled } from "@rondara/functions/domain/rounds";
import { StyleSheet, View } from "react-native";

import Button from "../../../Components/Button";
import List from "../../../Components/List";
import SectionTitle from "../../../Components/SectionTitle";
import { useLocale } from "../../../Hooks/useLocale";
import { useUserId } from "../../../Hooks/useSession";
import { useUndecidedSwapRequests } from "../../../Hooks/useSwapRequests";
import { SPACING } from "../../../Theme";
import ClosedSwaps from "./ClosedSwaps";
import MemberRow from "./MemberRow";
import SwapRequestCard from "./SwapRequestCard";

/** The Members tab of a pool that is no longer a draft. */
export default function MembersTab({ pool, openSheet, onScroll }) {
  const { t, formatName } = useLocale();
  const ownUserId = useUserId();
  const swapRequests = useUndecidedSwapRequests(pool.id);
  const isTurnAhead = (userId) =>
    pool.status === POOL_STATUS.ACTIVE && !isRoundSettled(findRecipientRound(pool.rounds, userId));

  function renderMember({ item: userId, index }) {
    const offersSwap = userId !== ownUserId && isTurnAhead(ownUserId) && isTurnAhead(userId);
    return (
      <MemberRow pool={pool} userId={userId} turnIndex={index}>
        {offersSwap && (
          <Button
            variant="link"
            label={t("swap.request")}
            aria-label={t("swap.requestWith", { name: formatName(pool, userId) })}
            style={styles.swapButton}
            onPress={() => openSheet("requestSwap", { toUserId: userId })}
          />
        )}
      </MemberRow>
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      {swapRequests.map((swapRequest) => (
        <SwapRequestCard key={swapRequest.id} pool={pool} swapRequest={swapRequest} />
      ))}
      <SectionTitle title={t("members.turnOrder")} />
    </View>
  );

  return (
    <List
      data={pool.memberIds}
      keyExtractor={(userId) => userId}
      renderItem={renderMember}
      ListHeaderComponent={listHeader}
      ListFooterComponent={<ClosedSwaps pool={pool} />}
      onScroll={onScroll}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md, marginBottom: SPACING.sm },
  swapButton: { maxWidth: "36%" },
});
