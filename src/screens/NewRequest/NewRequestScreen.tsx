import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { SkeletonBlock } from '../../components/Skeleton';
import { useRules } from '../../libs/queries/rules';
import { useDroppedActions } from '../../libs/queue/useDroppedActions';
import { radii } from '../../libs/theme/metrics';
import type { ScreenProps } from '../../navigation/types';
import { RequestForm } from './RequestForm';

export function NewRequestScreen({ navigation, route }: ScreenProps<'NewRequest'>): ReactElement {
  const prefill = route.params?.prefill;
  const { t } = useTranslation('newRequest');
  const { data: rules, error, refetch } = useRules();
  const replacedNotice = useDroppedActions().find(
    ({ action }) => action.type === 'create' && action.requestId === prefill?.id,
  );

  function handleQueued(requestId: string): void {
    replacedNotice?.dismiss();
    navigation.replace('RequestDetail', { requestId });
  }

  return (
    <Screen header={<Header title={t('title')} onClose={navigation.goBack} />}>
      {rules ? (
        <RequestForm
          // A link may deliver another prefill while the screen is open.
          key={JSON.stringify(prefill)}
          rules={rules}
          prefill={prefill}
          onQueued={handleQueued}
        />
      ) : (
        <ScreenBody>
          <QueryFallback error={error} onRetry={refetch}>
            <SkeletonBlock height={80} />
            <SkeletonBlock height={60} />
            <SkeletonBlock height={44} borderRadius={radii.pill} />
            <SkeletonBlock height={60} />
          </QueryFallback>
        </ScreenBody>
      )}
    </Screen>
  );
}
