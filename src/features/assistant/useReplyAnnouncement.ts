import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ChatMessage } from '../../lib/assistant/chatMessage';

/** Announces a reply to the screen reader once it is complete. Stored replies are not announced. */
export function useReplyAnnouncement(lastMessage: ChatMessage | undefined): void {
  const wasAwaitingReplyRef = useRef(false);

  useEffect(() => {
    if (wasAwaitingReplyRef.current && lastMessage?.role === 'assistant') {
      AccessibilityInfo.announceForAccessibility(lastMessage.text);
    }
    wasAwaitingReplyRef.current = lastMessage?.role === 'user';
  }, [lastMessage]);
}
