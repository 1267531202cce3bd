import { createContext, useRef, type ReactElement, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

import { spacing } from '../libs/theme/metrics';

/** A field calls this with its outer view when it gains focus, and with null when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FormScrollViewProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
}

/** Keeps the focused field, with its label and error, in view when the keyboard shrinks it. */
export function FormScrollView({
  contentContainerStyle,
  children,
  ref,
  ...scrollProps
}: FormScrollViewProps): ReactElement {
  const fallbackRef = useRef<ScrollView>(null);
  const scrollView = ref ?? fallbackRef;
  const content = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  function revealFocusedField(): void {
    if (!content.current) {
      return;
    }
    focusedField.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.sm - viewport.current.height;
      if (viewport.current.height > 0 && minOffset > viewport.current.offset) {
        scrollView.current?.scrollTo({ y: Math.min(minOffset, top) });
      }
    });
  }

  function setFocusedField(field: View | null): void {
    focusedField.current = field;
    revealFocusedField();
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewport.current.height = nativeEvent.layout.height;
    revealFocusedField();
  }

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.container}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
