import { ScrollView, StyleSheet } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SUGGESTED_QUESTION_KEYS } from '../../lib/assistant/suggestedQuestions';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { CONTENT_CONTAINER_STYLE } from '../../ui/ScreenLayout';
import { SectionHeading } from '../../ui/SectionHeading';

interface SuggestedQuestionsProps {
  isDisabled: boolean;
  onSend: (question: string) => Promise<void>;
}

const QUESTION_ICONS: Record<(typeof SUGGESTED_QUESTION_KEYS)[number], IconName> = {
  'assistant.suggestions.readiness': 'fact-check',
  'assistant.suggestions.expiring': 'event',
  'assistant.suggestions.renewal': 'autorenew',
  'assistant.suggestions.seaTime': 'directions-boat',
  'assistant.suggestions.promotion': 'trending-up',
};

export function SuggestedQuestions({ isDisabled, onSend }: SuggestedQuestionsProps) {
  const { t } = useTranslator();
  const [sendSuggestion] = useAsyncAction(onSend, 'errors.saveFailed');

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT_CONTAINER_STYLE, styles.content]}
    >
      <SectionHeading title={t('assistant.emptyTitle')} />
      <AppText color="muted">{t('assistant.emptyMessage')}</AppText>
      <RowGroup>
        {SUGGESTED_QUESTION_KEYS.map((key) => (
          <ListRow
            key={key}
            icon={QUESTION_ICONS[key]}
            title={t(key)}
            disabled={isDisabled}
            onPress={() => sendSuggestion(t(key))}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
