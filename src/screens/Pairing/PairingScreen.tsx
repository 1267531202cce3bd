import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DroppedActionCard } from '../../components/DroppedActionCard';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { OptionCard } from '../../components/OptionCard';
import { PastCouples } from '../../components/PastCouples';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenIntro } from '../../components/ScreenIntro';
import { SpeechBubbles } from '../../components/SpeechBubbles';
import { useRefresh } from '../../libs/hooks/useRefresh';
import { useNoticeItems } from '../../libs/notifications/useNoticeItems';
import { useMe } from '../../libs/queries/me';
import { useDroppedActions } from '../../libs/queue/useDroppedActions';
import type { ScreenProps } from '../../navigation/types';

export function PairingScreen({ navigation }: ScreenProps<'Pairing'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const me = useMe();
  const refresh = useRefresh(me);
  // A notice opens its couple's History, which is missing until `me` is refetched after leaving.
  const notices = useNoticeItems().filter(({ coupleId }) =>
    me.data?.pastCouples.some(({ id }) => id === coupleId),
  );
  const droppedActions = useDroppedActions();

  function openHistory(coupleId: string): void {
    navigation.navigate('PastHistory', { coupleId });
  }

  return (
    <Screen header={<Header onOpenSettings={() => navigation.navigate('Settings')} />}>
      <ScreenBody onRefresh={refresh}>
        <OfflineBanner message={t('pairing.offline')} />
        {notices.map(notice => (
          <Notice
            key={notice.id}
            notice={{ ...notice, open: () => openHistory(notice.coupleId) }}
          />
        ))}
        {droppedActions.map(notice => (
          <DroppedActionCard key={notice.action.id} notice={notice} />
        ))}
        <SpeechBubbles icons={['help', 'heart']} />
        <ScreenIntro isCentered title={t('pairing.title')}>
          {t('pairing.explanation')}
        </ScreenIntro>
        <OptionCard
          icon="add"
          tone="pending"
          title={t('pairing.create')}
          description={t('pairing.createDescription')}
          onPress={() => navigation.navigate('CreateCouple')}
        />
        <OptionCard
          icon="keypad"
          tone="paused"
          title={t('pairing.join')}
          description={t('pairing.joinDescription')}
          onPress={() => navigation.navigate('JoinCouple')}
        />
        {me.data && <PastCouples me={me.data} onOpenHistory={openHistory} />}
      </ScreenBody>
    </Screen>
  );
}
