import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../libs/theme/useTheme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/**
 * The `refreshControl` of a list. It spins for a pull only, not for background refetches.
 * On Android the list passes itself and its style in as props, which must be forwarded.
 */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      tintColor={colors.accent}
    />
  );
}
