import type { PropsWithChildren, ReactElement, RefObject } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { spacing } from '../libs/theme/metrics';
import { FormScrollView } from './FormScrollView';
import { useBottomPadding } from './KeyboardAvoider';
import { PullToRefresh } from './PullToRefresh';

interface ScreenBodyProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
  ref?: RefObject<ScrollView | null>;
}

/** Scrolling content with the screen margins and a standard gap between its children. */
export function ScreenBody({ onRefresh, ref, children }: ScreenBodyProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <FormScrollView
      ref={ref}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
});
