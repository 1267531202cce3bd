import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../libs/theme/metrics';
import { FormScrollView } from './FormScrollView';
import { useBottomPadding } from './KeyboardAvoider';
import { PullToRefresh } from './PullToRefresh';

interface ScreenBodyProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

/** Scrolling content with the screen margins and a standard gap between its children. */
export function ScreenBody({ onRefresh, children }: ScreenBodyProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <FormScrollView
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
