import type { ReactElement, Ref } from 'react';
import { StyleSheet, type FlatList, type FlatListProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { layoutTransition } from '../libs/theme/animations';
import { spacing } from '../libs/theme/metrics';
import { useBottomPadding } from './KeyboardAvoider';
import { PullToRefresh } from './PullToRefresh';

// In screen heights. Rows further from the viewport are unmounted.
const WINDOW_SIZE = 7;

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'keyExtractor'
  | 'renderItem'
  | 'onEndReached'
  | 'onStartReached'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'ListHeaderComponent'
>;

interface ScreenListProps<Item> extends ListProps<Item> {
  /** Moves rows to their new position when one is added or removed. */
  isAnimated?: boolean;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list with the screen margins. */
export function ScreenList<Item>({
  isAnimated = false,
  onRefresh,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <Animated.FlatList
      {...listProps}
      tabIndex={0}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      itemLayoutAnimation={isAnimated ? layoutTransition : undefined}
      // Android's clipping would detach a row in the middle of its layout animation.
      removeClippedSubviews={isAnimated ? false : undefined}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
