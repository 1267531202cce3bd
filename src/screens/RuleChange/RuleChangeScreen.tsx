import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { SkeletonBlock } from '../../components/Skeleton';
import { useHasCouple } from '../../libs/hooks/useCouple';
import { useRefresh } from '../../libs/hooks/useRefresh';
import { useMarkResourceRead } from '../../libs/queries/notifications';
import { useRuleChange } from '../../libs/queries/ruleChanges';
import { radii } from '../../libs/theme/metrics';
import type { ScreenProps } from '../../navigation/types';
import { DecisionButtons } from './DecisionButtons';
import { RuleChangeSummary } from './RuleChangeSummary';

export function RuleChangeScreen({ navigation, route }: ScreenProps<'RuleChange'>): ReactElement {
  const { ruleChangeId } = route.params;
  const { t } = useTranslation('rules');
  const query = useRuleChange(ruleChangeId);
  const ruleChange = useHasCouple(query.data?.coupleId) ? query.data : undefined;
  const refresh = useRefresh(query);
  useMarkResourceRead(ruleChange?.id);
  return (
    <Screen
      header={<Header title={t('change.title')} onBack={navigation.goBack} />}
      footer={
        ruleChange && (
          <DecisionButtons key={ruleChangeId} ruleChange={ruleChange} onDone={navigation.goBack} />
        )
      }
    >
      <ScreenBody onRefresh={refresh}>
        <OfflineBanner message={t('offline')} />
        {ruleChange ? (
          <RuleChangeSummary ruleChange={ruleChange} />
        ) : (
          <QueryFallback error={query.error} onRetry={refresh}>
            <SkeletonBlock height={160} borderRadius={radii.card} />
            <SkeletonBlock height={96} borderRadius={radii.card} />
          </QueryFallback>
        )}
      </ScreenBody>
    </Screen>
  );
}
