import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { TabScreenProps } from '../../navigation/types';
import { HistoryBrowser } from './HistoryBrowser';

export function HistoryScreen({ navigation, route }: TabScreenProps<'History'>): ReactElement {
  const { t } = useTranslation('history');
  return (
    <Screen
      header={<Header title={t('title')} onOpenSettings={() => navigation.navigate('Settings')} />}
    >
      <HistoryBrowser
        params={route.params ?? {}}
        emptyTitle={t('empty')}
        onChangeParams={navigation.setParams}
      />
    </Screen>
  );
}
