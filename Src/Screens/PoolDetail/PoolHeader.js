import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { getCurrentRound } from "@rondara/functions/domain/rounds";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Caption from "../../Components/Caption";
import Header from "../../Components/Header";
import IconButton from "../../Components/IconButton";
import { useMute } from "../../Hooks/useChat";
import { useLocale } from "../../Hooks/useLocale";
import { useIsOnline, useNow } from "../../Hooks/useSession";
import { useToast } from "../../Hooks/useToast";
import { COLORS, SPACING } from "../../Theme";
import PoolHero from "./PoolHero";

function MuteButton({ poolId }) {
  const { t } = useLocale();
  const { showInfo } = useToast();
  const isOnline = useIsOnline();
  const { isMuted, setMuted } = useMute(poolId);

  function toggleMute() {
    setMuted(!isMuted);
    showInfo(t(isMuted ? "chat.unmuted" : "chat.muted"));
  }

  return (
    <IconButton
      icon={isMuted ? "bell-off-outline" : "bell-outline"}
      label={t(isMuted ? "chat.unmute" : "chat.mute")}
      isDisabled={!isOnline}
      onPress={toggleMute}
    />
  );
}

function SeatSummary({ pool, onInvite }) {
  const { t } = useLocale();
  return (
    <View style={styles.seatRow}>
      <View style={styles.seatText}>
        <Caption isCompact color={COLORS.textOnNavy}>
          {t("pool.seatsFilled")}
        </Caption>
        <AppText isCompact variant="title" color={COLORS.white}>
          {t("pool.filledOf", { filled: pool.memberIds.length, total: pool.seats })}
        </AppText>
      </View>
      <Button icon="account-plus" label={t("invite.open")} onPress={onInvite} />
    </View>
  );
}

function useSubtitle(pool, isCollapsed) {
  const { t, formatCountdown, formatDate, formatRate, formatShortName, joinPhrases } = useLocale();
  const now = useNow();
  if (pool.status !== POOL_STATUS.ACTIVE)
    return joinPhrases(t(`status.${pool.status}`), formatRate(pool));
  if (!isCollapsed) return formatRate(pool);

  const round = getCurrentRound(pool.rounds, now);
  return joinPhrases(
    t("pool.round", { round: round.index + 1 }),
    formatShortName(pool, round.recipientUserId),
    formatDate(round.dueDate),
    formatCountdown(round, now),
  );
}

function PoolHeader({ pool, isChatOpen, isCollapsed, openSheet }) {
  const { t } = useLocale();
  const subtitle = useSubtitle(pool, isCollapsed);
  const action = isChatOpen ? (
    <MuteButton poolId={pool.id} />
  ) : (
    <IconButton
      icon="dots-horizontal"
      label={t("poolMenu.open")}
      onPress={() => openSheet("menu")}
    />
  );

  return (
    <Header title={pool.name} subtitle={subtitle} action={action}>
      {pool.status === POOL_STATUS.DRAFT && !isCollapsed && (
        <SeatSummary pool={pool} onInvite={() => openSheet("invite")} />
      )}
      {pool.startedAt !== null && <PoolHero pool={pool} isCollapsed={isCollapsed} />}
    </Header>
  );
}

export default memo(PoolHeader);

const styles = StyleSheet.create({
  seatRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginTop: SPACING.md },
  seatText: { flex: 1 },
});
