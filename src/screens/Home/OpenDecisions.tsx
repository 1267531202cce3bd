import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { RequestRowSkeleton } from '../../components/RequestRow';
import { ScreenList } from '../../components/ScreenList';
import { SkeletonBlock } from '../../components/Skeleton';
import { useCouple } from '../../libs/hooks/useCouple';
import { useRefresh } from '../../libs/hooks/useRefresh';
import { useMe } from '../../libs/queries/me';
import { useNotices } from '../../libs/queries/notifications';
import { useOpenRequests } from '../../libs/queries/requests';
import { useRules } from '../../libs/queries/rules';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { radii, sizes, spacing } from '../../libs/theme/metrics';
import { AnswerCardSkeleton } from './AnswerCard';
import { buildHomeItems } from './buildHomeItems';
import { HomeListItem } from './HomeListItem';
import { HomeNotices } from './HomeNotices';
import { LimitInvitation } from './LimitInvitation';

/** Home once both partners have joined. */
export function OpenDecisions(): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const { viewer } = useCouple();
  const requests = useOpenRequests();
  const rules = useRules();
  const refresh = useRefresh(requests, rules, useNotices(), useMe());
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);
  const items = requests.data
    ? buildHomeItems(requests.data, rules.data?.pendingChanges ?? [], viewer.id)
    : [];
  const hasItems = items.length > 0;

  const newRequestButton = (
    <Button icon="add" label={t('newRequest')} onPress={() => navigation.navigate('NewRequest')} />
  );
  const emptyContent = requests.data ? (
    <EmptyState icons={['checkmark', 'checkmark']} title={t('empty').replace('. ', '.\n')}>
      {newRequestButton}
    </EmptyState>
  ) : (
    <QueryFallback error={requests.error} onRetry={refresh}>
      <SkeletonBlock height={24} width="50%" />
      <AnswerCardSkeleton />
      <RequestRowSkeleton />
      <RequestRowSkeleton />
    </QueryFallback>
  );

  return (
    <>
      <ScreenList
        ref={listRef}
        isAnimated
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <HomeListItem item={item} />}
        onRefresh={refresh}
        ListHeaderComponent={<HomeNotices />}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={
          <View style={hasItems && styles.listFooter}>
            {requests.data && rules.data && <LimitInvitation rules={rules.data} />}
          </View>
        }
      />
      {hasItems && <View style={styles.floatingButton}>{newRequestButton}</View>}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  listFooter: { paddingBottom: sizes.button + spacing.lg, paddingTop: spacing.md },
  floatingButton: {
    borderRadius: radii.pill,
    bottom: spacing.lg,
    boxShadow: `0 6px 18px ${colors.shadowStrong}`,
    position: 'absolute',
    right: spacing.screen,
  },
}));
