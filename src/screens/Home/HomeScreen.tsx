import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useCouple } from '../../libs/hooks/useCouple';
import type { TabScreenProps } from '../../navigation/types';
import { InvitePartner } from './InvitePartner';
import { OpenDecisions } from './OpenDecisions';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation('home');
  const { status } = useCouple().couple;
  return (
    <Screen
      header={<Header title={t('title')} onOpenSettings={() => navigation.navigate('Settings')} />}
    >
      {status === 'pairing' ? <InvitePartner /> : <OpenDecisions />}
    </Screen>
  );
}
