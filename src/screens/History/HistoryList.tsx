import { useScrollToTop } from '@react-navigation/native';
import { isSameMonth } from 'date-fns/isSameMonth';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';

import { Banner } from '../../components/Banner';
import { QueryFallback } from '../../components/QueryFallback';
import { RequestRowSkeleton } from '../../components/RequestRow';
import { ScreenList } from '../../components/ScreenList';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import type { HistoryFilters } from '../../libs/cache/queryKeys';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useRefresh } from '../../libs/hooks/useRefresh';
import { useHistory } from '../../libs/queries/history';
import type { PurchaseRequest } from '../../types/api.generated';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  coupleId: string | undefined;
  filters: HistoryFilters;
  header: ReactElement;
  emptyState: ReactElement;
}

export function HistoryList({
  coupleId,
  filters,
  header,
  emptyState,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const history = useHistory(filters, coupleId);
  const refresh = useRefresh(history);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);
  const requests = history.data ?? [];
  const isLoaded = history.data !== undefined && !history.isPlaceholderData;

  const fallback = (
    <QueryFallback error={history.error} onRetry={refresh}>
      <SkeletonBlock height={24} width="35%" />
      <RequestRowSkeleton />
      <RequestRowSkeleton />
      <RequestRowSkeleton />
    </QueryFallback>
  );

  return (
    <ScreenList
      // A new key resets the scroll position, so that other results start at their first row.
      key={JSON.stringify(filters)}
      ref={listRef}
      data={requests}
      keyExtractor={request => request.id}
      renderItem={({ item, index }) => (
        <HistoryRow request={item} isFirstOfMonth={isFirstOfMonth(item, requests[index - 1])} />
      )}
      onEndReached={history.isFetchNextPageError ? undefined : history.loadNextPage}
      onStartReached={history.unloadOlderPages}
      onRefresh={refresh}
      ListHeaderComponent={header}
      ListEmptyComponent={isLoaded ? emptyState : fallback}
      ListFooterComponent={
        <View>
          {history.hasNextPage && !history.isFetchNextPageError && (
            <Skeleton>
              <RequestRowSkeleton />
            </Skeleton>
          )}
          {history.isFetchNextPageError && (
            <Banner
              icon="cloud-offline-outline"
              message={getErrorMessage(history.error)}
              action={{ label: t('actions.retry'), onPress: history.loadNextPage }}
            />
          )}
        </View>
      }
    />
  );
}

function isFirstOfMonth({ closedAt }: PurchaseRequest, previousRequest?: PurchaseRequest): boolean {
  return (
    !closedAt || !previousRequest?.closedAt || !isSameMonth(closedAt, previousRequest.closedAt)
  );
}
