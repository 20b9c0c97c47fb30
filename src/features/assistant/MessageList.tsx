import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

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

function renderMessage({ item }: ListRenderItemInfo<ChatMessage>) {
  return <MessageBubble text={item.text} isQuestion={item.role === 'user'} />;
}

export function MessageList({ messages, onRetry }: MessageListProps) {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const reversedMessages = useMemo(() => [...messages].reverse(), [messages]);
  const lastMessage = messages.at(-1);

  useEffect(() => {
    if (lastMessage?.role === 'user') listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastMessage]);

  // An inverted list keeps its end in view while a reply grows or the keyboard opens.
  return (
    <FlatList
      ref={listRef}
      inverted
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
