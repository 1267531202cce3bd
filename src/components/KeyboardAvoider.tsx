import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../libs/theme/metrics';

const MIN_BOTTOM_PADDING = spacing.md;

/** Returns the padding that keeps content at the bottom of the window clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}

/**
 * Fills the window and keeps `children` above the keyboard. Android needs this as much as iOS,
 * because the keyboard does not resize an edge-to-edge window.
 *
 * It ignores a keyboard that is open when it mounts, so dismiss that one before navigating.
 */
export function KeyboardAvoider({ children }: PropsWithChildren): ReactElement {
  // The keyboard covers the home bar, so it may also cover the padding that clears the home bar.
  const keyboardOverlap = useBottomPadding() - MIN_BOTTOM_PADDING;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
