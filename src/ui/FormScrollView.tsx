import { useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type ScrollViewProps } from 'react-native';

import { SPACING } from '../theme/tokens';

type FormScrollViewProps = Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'refreshControl'
>;

/** A ScrollView that keeps the focused input visible when the keyboard opens or the input grows. */
export function FormScrollView(scrollViewProps: FormScrollViewProps) {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput() {
    const focusedInput = TextInput.State.currentlyFocusedInput?.();
    focusedInput?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
      viewportRef.current?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        const hiddenHeight = inputY + inputHeight + SPACING.xl - (viewportY + viewportHeight);
        if (viewportHeight > 0 && hiddenHeight > 0) {
          scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + hiddenHeight });
        }
      });
    });
  }

  return (
    <View ref={viewportRef} onLayout={scrollToFocusedInput} style={styles.viewport}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToFocusedInput}
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
