import { StyleSheet, View } from "react-native";

import ListRow from "../../../Components/ListRow";
import MemberAvatar from "../../../Components/MemberAvatar";
import { useLocale } from "../../../Hooks/useLocale";
import { COLORS, RADIUS, SPACING } from "../../../Theme";

/** Shows for both members the date that they have now and the one that they would get. */
export default function SwapDates({ pool, fromTurn, toTurn }) {
  const { t, formatDate, formatNameOrYou } = useLocale();

  function renderMove(turnIndex, nextTurnIndex) {
    const { recipientUserId, dueDate } = pool.rounds[turnIndex];
    return (
      <ListRow
        leading={<MemberAvatar pool={pool} userId={recipientUserId} />}
        title={formatNameOrYou(pool, recipientUserId)}
        subtitle={t("swap.move", {
          nextDate: formatDate(pool.rounds[nextTurnIndex].dueDate),
          date: formatDate(dueDate),
        })}
        style={styles.row}
      />
    );
  }

  return (
    <View style={styles.box}>
      {renderMove(fromTurn, toTurn)}
      {renderMove(toTurn, fromTurn)}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: SPACING.xs, borderRadius: RADIUS.button, backgroundColor: COLORS.tint },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
