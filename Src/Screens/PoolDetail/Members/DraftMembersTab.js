import { MEMBERSHIP_STATUS } from "@rondara/functions/domain/constants";
import { MIN_SEATS } from "@rondara/functions/domain/limits";
import { StyleSheet, View } from "react-native";
import ReorderableList from "react-native-reorderable-list";

import Button from "../../../Components/Button";
import Caption from "../../../Components/Caption";
import EmptyState from "../../../Components/EmptyState";
import Footer from "../../../Components/Footer";
import IconButton from "../../../Components/IconButton";
import SectionTitle from "../../../Components/SectionTitle";
import { useLocale } from "../../../Hooks/useLocale";
import { useIsCaptain } from "../../../Hooks/usePool";
import { useTurnOrder } from "../../../Hooks/useTurnOrder";
import { SPACING } from "../../../Theme";
import Applicants from "./Applicants";
import DragHandle from "./DragHandle";
import MemberRow from "./MemberRow";

function DraftFooter({ pool, onStart }) {
  const { t, formatName } = useLocale();
  const memberCount = pool.memberIds.length;
  const canStart = memberCount >= MIN_SEATS;
  return (
    <Footer>
      {useIsCaptain(pool) ? (
        <Button
          label={canStart ? t("start.withMembers", { count: memberCount }) : t("start.action")}
          disabledReason={canStart ? null : t("errors.tooFewMembers")}
          onPress={onStart}
        />
      ) : (
        <Caption isCentered>
          {t("members.waitingForStart", { name: formatName(pool, pool.captainId) })}
        </Caption>
      )}
    </Footer>
  );
}

export default function DraftMembersTab({ pool, openSheet, onChangeTab }) {
  const { t, formatName } = useLocale();
  const isCaptain = useIsCaptain(pool);
  const { memberIds, moveTurn } = useTurnOrder(pool);
  const canReorder = isCaptain && memberIds.length > 1;

  function renderMember({ item: userId, index }) {
    const name = formatName(pool, userId);
    return (
      <MemberRow pool={pool} userId={userId} turnIndex={index}>
        {canReorder && (
          <View style={styles.controls}>
            {userId !== pool.captainId && (
              <IconButton
                icon="account-remove-outline"
                variant="plain"
                label={t("removeMember.action", { name })}
                onPress={() => openSheet("removeMember", { memberId: userId })}
              />
            )}
            <DragHandle
              name={name}
              turnIndex={index}
              turnCount={memberIds.length}
              onMove={moveTurn}
            />
          </View>
        )}
      </MemberRow>
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      {isCaptain && <Applicants pool={pool} status={MEMBERSHIP_STATUS.REQUESTED} />}
      <SectionTitle title={t("members.turnOrder")}>
        {canReorder && pool.paperRoundCount === 0 && (
          <Button
            variant="link"
            icon="dice-5-outline"
            label={t("draw.action")}
            onPress={() => openSheet("drawOrder")}
          />
        )}
      </SectionTitle>
    </View>
  );
  const listFooter = (
    <>
      {isCaptain && <Applicants pool={pool} status={MEMBERSHIP_STATUS.INVITED} />}
      {isCaptain && <Applicants pool={pool} status={MEMBERSHIP_STATUS.DECLINED} />}
      {memberIds.length === 1 && pool.joinRequestCount === 0 && (
        <EmptyState
          icon="account-multiple-plus-outline"
          title={t("members.emptyTitle")}
          message={t("members.emptyMessage")}
        >
          <Button
            variant="navy"
            icon="share-variant"
            label={t("members.invitePeople")}
            onPress={() => openSheet("invite")}
          />
        </EmptyState>
      )}
    </>
  );

  return (
    <>
      <ReorderableList
        data={memberIds}
        keyExtractor={(userId) => userId}
        renderItem={renderMember}
        contentContainerStyle={styles.content}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        onReorder={({ from, to }) => moveTurn(from, to)}
      />
      <DraftFooter
        pool={pool}
        onStart={() => openSheet("startPool", { onStarted: () => onChangeTab("rounds") })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  listHeader: { marginBottom: SPACING.sm },
  controls: { flexDirection: "row", marginHorizontal: -SPACING.sm },
});
