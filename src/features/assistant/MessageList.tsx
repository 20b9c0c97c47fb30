import { useEffect, useMemo, useRef } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ListRenderItemInfo,
} from 'react-native';

import type { ChatMessage } from '../../lib/assistant/chatMessage';
import { SPACING } from '../../theme/tokens';
import { CONTENT_CONTAINER_STYLE } from '../../ui/ScreenLayout';
import { MessageBubble } from './MessageBubble';
import { PendingReply } from './PendingReply';

interface MessageListProps {
  /** Oldest first. */
  messages: readonly ChatMessage[];
  onRetry: () => void;
}

// The height of a one-line question and the gaps around it.
const VISIBLE_QUESTION_HEIGHT = 64;

export function MessageList({ messages, onRetry }: MessageListProps) {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const listHeightRef = useRef(0);
  const reversedMessages = useMemo(() => [...messages].reverse(), [messages]);
  const lastMessage = messages.at(-1);

  useEffect(() => {
    if (lastMessage?.role === 'user') listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastMessage]);

  // A reply starts with its verdict, so one that is taller than the list is shown from its top.
  function scrollToReplyStart({ nativeEvent }: LayoutChangeEvent) {
    const offset =
      nativeEvent.layout.height + SPACING.lg + VISIBLE_QUESTION_HEIGHT - listHeightRef.current;
    if (listHeightRef.current > 0 && offset > 0) listRef.current?.scrollToOffset({ offset });
  }

  function renderMessage({ item, index }: ListRenderItemInfo<ChatMessage>) {
    const isQuestion = item.role === 'user';
    return (
      <View onLayout={index === 0 && !isQuestion ? scrollToReplyStart : undefined}>
        <MessageBubble text={item.text} isQuestion={isQuestion} />
      </View>
    );
  }

  // An inverted list keeps its end in view while a reply grows or the keyboard opens.
  return (
    <FlatList
      ref={listRef}
      inverted
      onLayout={({ nativeEvent }) => (listHeightRef.current = nativeEvent.layout.height)}
      data={reversedMessages}
      renderItem={renderMessage}
      ListHeaderComponent={lastMessage?.role === 'user' ? <PendingReply onRetry={onRetry} /> : null}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT_CONTAINER_STYLE, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, justifyContent: 'flex-end' },
});
