import { useNavigation } from "@react-navigation/native";
import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { calculatePot } from "@rondara/functions/domain/money";
import { getRoundCount, isPoolClosed } from "@rondara/functions/domain/pools";
import { getCurrentRound } from "@rondara/functions/domain/rounds";
import { getDueDate } from "@rondara/functions/domain/schedule";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../Components/AppText";
import ButtonPair from "../../Components/ButtonPair";
import Card from "../../Components/Card";
import ContributionPill from "../../Components/Payments/ContributionPill";
import StatTiles from "../../Components/StatTiles";
import StatusPill from "../../Components/StatusPill";
import Touchable from "../../Components/Touchable";
import { useHasUnreadMessages } from "../../Hooks/useChat";
import { useContribution, useNextSendableContribution } from "../../Hooks/useContributions";
import { useLocale } from "../../Hooks/useLocale";
import { useIsCaptain } from "../../Hooks/usePool";
import { useNow, useUserId } from "../../Hooks/useSession";
import { COLORS, SPACING } from "../../Theme";
import PoolProgress from "./PoolProgress";

function OwnStatusPill({ pool, round }) {
  const payerUserId = useUserId();
  const { recipientUserId } = round;
  const contribution = useContribution({ poolId: pool.id, recipientUserId, payerUserId });
  if (recipientUserId === payerUserId) return <StatusPill status="yourTurn" />;
  return contribution && <ContributionPill pool={pool} round={round} contribution={contribution} />;
}

function PoolStats({ pool }) {
  const { t, formatDate, formatMoney } = useLocale();
  const turnIndex = pool.memberIds.indexOf(useUserId());
  const stats = [
    { label: t("home.yourShare"), value: formatMoney(pool.amount, pool.currency) },
    {
      label: t("pool.pot"),
      value: formatMoney(calculatePot(pool.amount, getRoundCount(pool)), pool.currency),
    },
    { label: t("status.yourTurn"), value: formatDate(getDueDate(pool, turnIndex)) },
  ];
  return <StatTiles stats={stats} />;
}

function PoolCard({ pool, onSend }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const isCaptain = useIsCaptain(pool);
  const hasUnreadMessages = useHasUnreadMessages(pool.id);
  const sendableContribution = useNextSendableContribution(pool);
  const currentRound =
    pool.status === POOL_STATUS.ACTIVE ? getCurrentRound(pool.rounds, now) : null;
  const openPool = () => navigation.navigate("PoolDetail", { poolId: pool.id });

  return (
    <Card style={!isPoolClosed(pool) && styles.runningCard}>
      <Touchable onPress={openPool}>
        <View style={styles.strip}>
          <AppText variant="heading" color={COLORS.navy}>
            {pool.name}
          </AppText>
          <View style={styles.pills}>
            <StatusPill status={isCaptain ? "captain" : "member"} />
            {currentRound ? (
              <OwnStatusPill pool={pool} round={currentRound} />
            ) : (
              <StatusPill status={pool.status} />
            )}
          </View>
        </View>
        <View style={styles.body}>
          {!isPoolClosed(pool) && <PoolStats pool={pool} />}
          <PoolProgress pool={pool} currentRound={currentRound} />
          {hasUnreadMessages && (
            <View style={styles.pills}>
              <StatusPill status="unread" />
            </View>
          )}
        </View>
      </Touchable>
      {sendableContribution && (
        <ButtonPair
          style={styles.actions}
          secondary={{ label: t("home.details"), onPress: openPool }}
          primary={{
            icon: "send",
            label: t("send.action"),
            onPress: () => onSend(sendableContribution),
          }}
        />
      )}
    </Card>
  );
}

export default memo(PoolCard);

const styles = StyleSheet.create({
  runningCard: { borderBottomWidth: 3, borderBottomColor: COLORS.navy },
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.goldTint,
    backgroundColor: COLORS.tint,
  },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, maxWidth: "100%" },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
