import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useCouple } from '../../libs/hooks/useCouple';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { usePartnerName } from '../../libs/hooks/usePartnerName';
import { useExportHistory } from '../../libs/queries/couples';
import type { ScreenProps } from '../../navigation/types';
import { HistoryBrowser } from './HistoryBrowser';

/** The read-only History of a dissolved couple. */
export function PastHistoryScreen({ navigation, route }: ScreenProps<'PastHistory'>): ReactElement {
  const { t } = useTranslation('history');
  const { couple } = useCouple(route.params.coupleId);
  const name = usePartnerName(couple.id);
  const showErrorToast = useErrorToast();
  const exportHistory = useExportHistory();
  function startExport(): void {
    if (!exportHistory.isPending) {
      exportHistory.mutate({ coupleId: couple.id }, { onError: showErrorToast });
    }
  }

  const exportAction = {
    label: exportHistory.isPending ? t('past.exporting') : t('past.export'),
    onPress: startExport,
  };
  return (
    <Screen header={<Header title={t('past.title', { name })} onBack={navigation.goBack} />}>
      <HistoryBrowser
        params={route.params}
        emptyTitle={t('past.empty')}
        onChangeParams={navigation.setParams}
        banner={
          <Banner icon="lock-closed-outline" message={t('past.readOnly')} action={exportAction} />
        }
      />
    </Screen>
  );
}
