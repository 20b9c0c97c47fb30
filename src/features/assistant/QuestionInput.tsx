import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_MESSAGE_LENGTH } from '../../lib/assistant/chatMessage';
import { usePalette } from '../../theme/PaletteContext';
import { RADII, SPACING } from '../../theme/tokens';
import { BareTextInput } from '../../ui/BareTextInput';
import { IconButton } from '../../ui/IconButton';

interface QuestionInputProps {
  isDisabled: boolean;
  /** The draft is kept when this rejects. */
  onSend: (question: string) => Promise<void>;
}

export function QuestionInput({ isDisabled, onSend }: QuestionInputProps) {
  const { t } = useTranslator();
  const { surface, border, tones } = usePalette();
  const isReplying = useVaultStore('chat', (state) => state.partialReply !== null);
  const stopReply = useVaultStore('chat', (state) => state.stopReply);
  const [draft, setDraft] = useState('');
  const question = draft.trim();
  const canSend = !isDisabled && !isReplying && question !== '';

  const [sendDraft] = useAsyncAction(async () => {
    if (!canSend) return;
    await onSend(question);
    setDraft('');
  }, 'errors.saveFailed');

  return (
    <View style={styles.row}>
      <BareTextInput
        aria-label={t('assistant.inputLabel')}
        aria-disabled={isDisabled}
        placeholder={t('assistant.inputLabel')}
        editable={!isDisabled}
        value={draft}
        onChangeText={setDraft}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
        enterKeyHint="send"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => sendDraft()}
        style={[
          styles.input,
          { backgroundColor: isDisabled ? tones.neutral.background : surface, borderColor: border },
        ]}
      />
      {isReplying ? (
        <IconButton isFilled icon="stop" label={t('assistant.stop')} onPress={stopReply} />
      ) : (
        <IconButton
          isFilled
          icon="arrow-upward"
          label={t('assistant.send')}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    maxHeight: 140,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
