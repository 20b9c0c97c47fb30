import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useAssistantEngine } from '../../hooks/useAssistantEngine';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { CONTENT_CONTAINER_STYLE, ScreenLayout } from '../../ui/ScreenLayout';
import { ClearChatButton } from './ClearChatButton';
import { MessageList } from './MessageList';
import { QuestionInput } from './QuestionInput';
import { SuggestedQuestions } from './SuggestedQuestions';
import { useReplyAnnouncement } from './useReplyAnnouncement';

export function ChatLayout() {
  const { t, language } = useTranslator();
  const navigation = useRootNavigation();
  const engine = useAssistantEngine();
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const historyStatus = useVaultStore('chat', (state) => state.historyStatus);
  const messages = useVaultStore('chat', (state) => state.messages);
  const loadHistory = useVaultStore('chat', (state) => state.loadHistory);
  const sendQuestion = useVaultStore('chat', (state) => state.sendQuestion);
  const requestReply = useVaultStore('chat', (state) => state.requestReply);
  const settings = { language, disclosedEngine: engine };
  const isDisabled = !isOnline || historyStatus !== 'loaded';

  useEffect(() => {
    void loadHistory();
  }, [loadHistory]);
  useReplyAnnouncement(messages.at(-1));

  function submitQuestion(question: string) {
    Keyboard.dismiss();
    return sendQuestion(question, settings);
  }

  const footer = (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-off"
          message={t('assistant.offline')}
          action={{
            label: t('readiness.card.caption'),
            onPress: () => navigation.navigate('Readiness'),
          }}
        />
      )}
      <QuestionInput isDisabled={isDisabled} onSend={submitQuestion} />
    </>
  );

  return (
    <ScreenLayout isScrollable={false} footer={footer}>
      <View style={[CONTENT_CONTAINER_STYLE, styles.heading]}>
        <ScreenHeading
          title={t('tabs.assistant')}
          subtitle={t(`assistant.engines.${engine}.title`)}
        >
          {(messages.length > 0 || historyStatus === 'unreadable') && <ClearChatButton />}
        </ScreenHeading>
        {historyStatus === 'unreadable' && (
          <Banner
            tone="danger"
            message={t('assistant.errors.historyUnreadable')}
            action={{ label: t('common.retry'), onPress: () => void loadHistory() }}
          />
        )}
      </View>
      {historyStatus === 'loading' && <LoadingIndicator />}
      {historyStatus === 'loaded' && messages.length === 0 && (
        <SuggestedQuestions isDisabled={isDisabled} onSend={submitQuestion} />
      )}
      {messages.length > 0 && (
        <MessageList messages={messages} onRetry={() => void requestReply(settings)} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 0, gap: SPACING.md, paddingBottom: SPACING.sm },
});
