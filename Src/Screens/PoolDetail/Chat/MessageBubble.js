import { memo } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import AppText from "../../../Components/AppText";
import Button from "../../../Components/Button";
import Caption from "../../../Components/Caption";
import MemberAvatar from "../../../Components/MemberAvatar";
import Touchable from "../../../Components/Touchable";
import UserText from "../../../Components/UserText";
import { useFailedMessageActions } from "../../../Hooks/useChat";
import { useLocale } from "../../../Hooks/useLocale";
import { useUserId } from "../../../Hooks/useSession";
import { COLORS, RADIUS, SHADOWS, SPACING } from "../../../Theme";
import { getAvatarColor } from "../../../Utils/avatars";
import { useMessageActions } from "./useMessageActions";

const AVATAR_SIZE = 30;

function FailureActions({ message }) {
  const { t } = useLocale();
  const { retryMessage, discardMessage } = useFailedMessageActions(message);
  return (
    <View style={styles.failure}>
      <Caption role="alert" color={COLORS.danger}>
        {t("chat.notSent")}
      </Caption>
      <Button variant="link" label={t("common.delete")} onPress={discardMessage} />
      <Button
        requiresNetwork
        variant="link"
        icon="refresh"
        label={t("chat.retry")}
        onPress={retryMessage}
      />
    </View>
  );
}

function MessageBubble({ pool, message, startsGroup, endsGroup, openSheet }) {
  const { t, formatName, formatTime } = useLocale();
  const { senderId, text, sentAt, sendStatus, isRemoved } = message;
  const isOwn = useUserId() === senderId;
  const actions = useMessageActions(message, openSheet);
  const senderName = formatName(pool, senderId);
  const shownText = isRemoved ? t("chat.removed") : text;
  const time = sendStatus === "sending" ? t("chat.sending") : formatTime(sentAt);
  const textColor = isOwn ? COLORS.white : COLORS.text;
  const secondaryColor = isOwn ? COLORS.textOnNavy : COLORS.textSecondary;

  function openMenu() {
    Keyboard.dismiss();
    openSheet("messageMenu", { message });
  }

  return (
    <View style={startsGroup ? styles.groupStart : styles.groupContinuation}>
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {!isOwn && (
          <View style={styles.avatarSlot}>
            {endsGroup && <MemberAvatar pool={pool} userId={senderId} size={AVATAR_SIZE} />}
          </View>
        )}
        <Touchable
          aria-label={`${senderName}, ${shownText}, ${time}`}
          disabled={isRemoved}
          accessibilityActions={actions.map(({ name, title }) => ({ name, label: title }))}
          style={[
            styles.bubble,
            isOwn && styles.ownBubble,
            endsGroup && (isOwn ? styles.ownTail : styles.tail),
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName).onPress()
          }
          onLongPress={openMenu}
        >
          {startsGroup && !isOwn && (
            <AppText variant="badge" color={getAvatarColor(senderId)}>
              {senderName}
            </AppText>
          )}
          <UserText color={isRemoved ? secondaryColor : textColor}>{shownText}</UserText>
          <Caption color={secondaryColor} style={styles.time}>
            {time}
          </Caption>
        </Touchable>
      </View>
      {sendStatus === "failed" && <FailureActions message={message} />}
    </View>
  );
}

export default memo(MessageBubble);

const styles = StyleSheet.create({
  groupStart: { paddingTop: SPACING.sm },
  groupContinuation: { paddingTop: 3 },
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  ownRow: { justifyContent: "flex-end" },
  avatarSlot: { width: AVATAR_SIZE },
  bubble: {
    maxWidth: "78%",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.white,
    boxShadow: SHADOWS.card,
  },
  ownBubble: { backgroundColor: COLORS.navy },
  tail: { borderBottomStartRadius: SPACING.xs },
  ownTail: { borderBottomEndRadius: SPACING.xs },
  time: { alignSelf: "flex-end" },
  failure: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.lg,
  },
});
