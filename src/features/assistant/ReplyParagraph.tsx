import { StyleSheet, View } from 'react-native';

import { LIST_ITEM_PREFIX } from '../../lib/assistant/chatMessage';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';

interface ReplyParagraphProps {
  text: string;
}

/** Indents list items, and shows the first of several lines as a heading. */
export function ReplyParagraph({ text }: ReplyParagraphProps) {
  const lines = text.split('\n');
  return (
    <View style={styles.paragraph}>
      {lines.map((line, index) =>
        line.startsWith(LIST_ITEM_PREFIX) ? (
          <View key={index} style={styles.item}>
            <AppText aria-hidden color="muted">
              {LIST_ITEM_PREFIX.trim()}
            </AppText>
            <AppText selectable style={styles.itemText}>
              {line.slice(LIST_ITEM_PREFIX.length)}
            </AppText>
          </View>
        ) : (
          <AppText
            key={index}
            selectable
            variant={index === 0 && lines.length > 1 ? 'bodyStrong' : 'body'}
          >
            {line}
          </AppText>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: SPACING.xs },
  item: { flexDirection: 'row', gap: SPACING.sm },
  itemText: { flex: 1 },
});
