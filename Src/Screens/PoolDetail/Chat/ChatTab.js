import { MINUTE_MS } from "@rondara/functions/domain/durations";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import EmptyState from "../../../Components/EmptyState";
import List from "../../../Components/List";
import LoadingState from "../../../Components/LoadingState";
import NextPageStatus from "../../../Components/NextPageStatus";
import ScrollBody from "../../../Components/ScrollBody";
import { useChatPresence, useMessages } from "../../../Hooks/useChat";
import { useLocale } from "../../../Hooks/useLocale";
import { SPACING } from "../../../Theme";
import DaySeparator from "../DaySeparator";
import Composer from "./Composer";
import MessageBubble from "./MessageBubble";

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;
// Keeps the reading position when messages are added, and follows new ones from near the bottom.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function isSameGroup(message, neighbor) {
  return (
    message.senderId === neighbor?.senderId &&
    Math.abs(message.sentAt - neighbor.sentAt) < GROUP_INTERVAL_MS
  );
}

export default function ChatTab({ pool, openSheet }) {
  const { t } = useLocale();
  const listRef = useRef(null);
  const { messages, olderPageTask, loadOlderPage } = useMessages(pool.id);
  useChatPresence(pool.id);

  function renderMessage({ item: message, index }) {
    const olderMessage = messages[index - 1];
    return (
      <View>
        <DaySeparator instant={message.sentAt} previousInstant={olderMessage?.sentAt} />
        <MessageBubble
          pool={pool}
          message={message}
          startsGroup={!isSameGroup(message, olderMessage)}
          endsGroup={!isSameGroup(message, messages[index + 1])}
          openSheet={openSheet}
        />
      </View>
    );
  }

  return (
    <>
      {messages?.length > 0 ? (
        <List
          ref={listRef}
          testID="message-list"
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={renderMessage}
          contentContainerStyle={styles.content}
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          ListHeaderComponent={
            olderPageTask.error && <NextPageStatus task={olderPageTask} onRetry={loadOlderPage} />
          }
          onStartReached={loadOlderPage}
          onStartReachedThreshold={1}
        />
      ) : (
        <ScrollBody isCentered={Boolean(messages)}>
          {messages ? (
            <EmptyState
              icon="forum-outline"
              title={t("chat.emptyTitle")}
              message={t("chat.emptyMessage")}
            />
          ) : (
            <LoadingState />
          )}
        </ScrollBody>
      )}
      <Composer poolId={pool.id} onSend={() => listRef.current?.scrollToEnd()} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
