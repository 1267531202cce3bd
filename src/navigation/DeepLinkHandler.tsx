import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppLock } from '../libs/hooks/useAppLock';
import { usePendingLink } from '../libs/hooks/usePendingLink';
import { useToast } from '../libs/hooks/useToast';
import { useMe } from '../libs/queries/me';
import { parseDeepLink, type DeepLink } from './parseDeepLink';

/** Opens the pending link once the app is unlocked. It is mounted only after sign-in. */
export function DeepLinkHandler({ isPaired }: { isPaired: boolean }): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked } = useAppLock();
  const { pendingLink, clearPendingLink } = usePendingLink();
  const { showToast } = useToast();
  const { isFetching } = useMe();
  const isInvite = pendingLink !== null && parseDeepLink(pendingLink)?.type === 'join';
  const matchesPairing = isInvite ? !isPaired : isPaired;
  // `isPaired` may come from an outdated cache, so a link that contradicts it waits for the server.
  const canOpenLink = !isLocked && (matchesPairing || !isFetching);

  function navigateToLink(link: DeepLink): void {
    switch (link.type) {
      case 'home':
        return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      case 'join':
        return navigation.navigate('JoinCouple', { code: link.code });
      case 'newRequest':
        return navigation.navigate('NewRequest', { prefill: link.prefill });
      case 'request':
        return navigation.navigate('RequestDetail', { requestId: link.requestId });
      case 'ruleChange':
        return navigation.navigate('RuleChange', { ruleChangeId: link.ruleChangeId });
    }
  }

  const openLink = useEffectEvent((url: string) => {
    clearPendingLink();
    const link = parseDeepLink(url);
    if (link === null || (link.type === 'home' && !isPaired)) {
      return;
    }
    if (link.type === 'join' && isPaired) {
      showToast({ message: t('links.alreadyPaired') });
    } else if ((link.type === 'newRequest' || link.type === 'ruleChange') && !isPaired) {
      showToast({ message: t('links.notPaired') });
    } else {
      navigateToLink(link);
    }
  });

  useEffect(() => {
    if (pendingLink !== null && canOpenLink) {
      openLink(pendingLink);
    }
  }, [pendingLink, canOpenLink]);

  return null;
}
