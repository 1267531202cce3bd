import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { SkeletonBlock } from '../../components/Skeleton';
import { useCouple } from '../../libs/hooks/useCouple';
import { useRefresh } from '../../libs/hooks/useRefresh';
import { useRules } from '../../libs/queries/rules';
import { radii } from '../../libs/theme/metrics';
import type { TabScreenProps } from '../../navigation/types';
import type { Rules } from '../../types/api.generated';
import { AgreementsSection } from './AgreementsSection';
import { CategoriesSection } from './CategoriesSection';
import { LimitCard } from './LimitCard';

export function RulesScreen({ navigation }: TabScreenProps<'Rules'>): ReactElement {
  const { t } = useTranslation('rules');
  const query = useRules();
  const refresh = useRefresh(query);
  const bodyRef = useRef<ScrollView>(null);
  useScrollToTop(bodyRef);
  return (
    <Screen
      header={<Header title={t('title')} onOpenSettings={() => navigation.navigate('Settings')} />}
    >
      <ScreenBody ref={bodyRef} onRefresh={refresh}>
        <OfflineBanner message={t('offline')} />
        {query.data ? (
          <RuleSections rules={query.data} />
        ) : (
          <QueryFallback error={query.error} onRetry={refresh}>
            <SkeletonBlock height={112} borderRadius={radii.card} />
            <SkeletonBlock height={24} width="50%" />
            <SkeletonBlock height={64} borderRadius={radii.tile} />
            <SkeletonBlock height={24} width="35%" />
            <SkeletonBlock height={36} />
            <SkeletonBlock height={36} />
          </QueryFallback>
        )}
      </ScreenBody>
    </Screen>
  );
}

function RuleSections({ rules }: { rules: Rules }): ReactElement {
  const { t } = useTranslation('rules');
  const { partner } = useCouple();
  if (partner === null) {
    return (
      <EmptyState
        icons={['person-add-outline', 'options']}
        title={t('alone.title')}
        message={t('alone.message')}
      />
    );
  }
  return (
    <>
      <LimitCard rules={rules} />
      <AgreementsSection rules={rules} />
      <CategoriesSection rules={rules} />
    </>
  );
}
