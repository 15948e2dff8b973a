import { useIsFocused } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";

import { reportMessage, saveChatPrefs, subscribeToIsMuted } from "../Services/Firebase/chatService";
import {
  selectHasUnreadMessages,
  selectIsChatMuted,
  selectLatestUnreadAt,
} from "../Store/Selectors/chatSelectors";
import { selectIsAppVisible } from "../Store/Selectors/sessionSelectors";
import {
  deliverMessage,
  draftChanged,
  outboxMessageRemoved,
  visibleChatChanged,
} from "../Store/Slices/chatSlice";
import { muteReceived } from "../Store/Slices/poolDetailsSlice";
import { sortByKey } from "../Utils/collections";
import { useDependencies } from "./useDependencies";
import { useFeed } from "./useFeed";
import { useIsOnline, useProfile, useUserId } from "./useSession";
import { useSubscription } from "./useSubscription";
import { useTask } from "./useTask";
import { useToast } from "./useToast";

export function useHasUnreadMessages(poolId) {
  return useSelector((state) => selectHasUnreadMessages(state, poolId));
}

/** Returns the feed with `messages`, oldest first: those not blocked, then undelivered ones. */
export function useMessages(poolId) {
  const dispatch = useDispatch();
  const feed = useFeed(poolId, "messages");
  const { blockedUserIds } = useProfile();
  const outbox = useSelector((state) => state.chat.outbox);
  const sendingIds = useSelector((state) => state.chat.sendingIds);

  // A send that timed out can still be delivered later.
  const lateMessageId = feed.items?.find(({ id, isDelivered }) => isDelivered && outbox[id])?.id;
  useEffect(() => {
    if (lateMessageId) dispatch(outboxMessageRemoved(lateMessageId));
  }, [dispatch, lateMessageId]);

  const messages = useMemo(() => {
    if (!feed.items) return null;
    const undelivered = Object.values(outbox)
      .filter((message) => message.poolId === poolId)
      .map((message) => ({
        ...message,
        sendStatus: sendingIds[message.id] ? "sending" : "failed",
      }));
    const delivered = feed.items.filter(
      ({ id, senderId }) => !outbox[id] && !blockedUserIds.includes(senderId),
    );
    return [...delivered.reverse(), ...sortByKey(undelivered, ({ sentAt }) => sentAt)];
  }, [feed.items, outbox, sendingIds, blockedUserIds, poolId]);

  // A page of only blocked messages leaves no list to scroll, so the next page loads by itself.
  const loadOlderPage = useEffectEvent(feed.loadOlderPage);
  const needsOlderPage =
    messages?.length === 0 && !feed.olderPageTask.isPending && !feed.olderPageTask.error;
  useEffect(() => {
    if (needsOlderPage) loadOlderPage();
  }, [needsOlderPage, feed.items]);

  return { ...feed, messages };
}

export function useComposer(poolId) {
  const { clock } = useDependencies();
  const dispatch = useDispatch();
  const senderId = useUserId();
  const text = useSelector((state) => state.chat.drafts[poolId] ?? "");
  const setText = (nextText) => dispatch(draftChanged({ poolId, text: nextText }));

  function sendText() {
    dispatch(
      deliverMessage({
        id: randomUUID(),
        poolId,
        senderId,
        text: text.trim(),
        sentAt: clock.now(),
      }),
    );
    setText("");
  }

  return { text, setText, sendText };
}

export function useFailedMessageActions(message) {
  const dispatch = useDispatch();
  return {
    retryMessage: () => dispatch(deliverMessage(message)),
    discardMessage: () => dispatch(outboxMessageRemoved(message.id)),
  };
}

/** While the chat is on screen, marks its messages as read and suppresses its notifications. */
export function useChatPresence(poolId) {
  const { firebase } = useDependencies();
  const dispatch = useDispatch();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isOnScreen = useSelector(selectIsAppVisible) && isFocused;
  const latestUnreadAt = useSelector((state) => selectLatestUnreadAt(state, poolId));

  useEffect(() => {
    if (!isOnScreen) return undefined;
    dispatch(visibleChatChanged(poolId));
    return () => dispatch(visibleChatChanged(null));
  }, [dispatch, isOnScreen, poolId]);

  useEffect(() => {
    if (isOnScreen && isOnline && latestUnreadAt !== null) {
      saveChatPrefs(firebase, { poolId, userId, lastReadAt: latestUnreadAt });
    }
  }, [firebase, isOnScreen, isOnline, latestUnreadAt, poolId, userId]);
}

export function useMute(poolId) {
  const { firebase } = useDependencies();
  const { showError } = useToast();
  const userId = useUserId();
  const dispatch = useDispatch();
  const storeIsMuted = (isMuted) => dispatch(muteReceived({ poolId, isMuted }));
  useSubscription(subscribeToIsMuted, { poolId, userId }, { onData: storeIsMuted });
  return {
    isMuted: useSelector((state) => selectIsChatMuted(state, poolId)),
    setMuted: (muted) => saveChatPrefs(firebase, { poolId, userId, muted }).catch(showError),
  };
}

export function useReportMessage({ poolId, id: messageId }, handlers) {
  const { firebase } = useDependencies();
  const reporterId = useUserId();
  return useTask(
    (reason) => reportMessage(firebase, { poolId, messageId, reporterId, reason }),
    handlers,
  );
}
