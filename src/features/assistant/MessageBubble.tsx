import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { usePalette } from '../../theme/PaletteContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ReplyParagraph } from './ReplyParagraph';

interface MessageBubbleProps {
  text: string;
  isQuestion?: boolean;
}

export const MessageBubble = memo(function MessageBubble({ text, isQuestion }: MessageBubbleProps) {
  const { t } = useTranslator();
  const { primary, surface, border } = usePalette();

  if (isQuestion) {
    return (
      <View style={[styles.bubble, styles.question, { backgroundColor: primary }]}>
        <AppText selectable color="onPrimary" aria-label={t('assistant.spokenQuestion', { text })}>
          {text}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.bubble, styles.reply, { backgroundColor: surface, borderColor: border }]}>
      {text.split(/\n{2,}/).map((paragraph, index) => (
        <ReplyParagraph key={index} text={paragraph} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: { padding: SPACING.md, borderRadius: RADII.card },
  question: { alignSelf: 'flex-end', maxWidth: '85%', borderBottomRightRadius: SPACING.xs },
  reply: {
    gap: SPACING.md,
    marginRight: SPACING.lg,
    borderWidth: 1,
    borderBottomLeftRadius: SPACING.xs,
  },
});
