import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../libs/hooks/useIsOnline';
import { Banner } from './Banner';

/** Renders nothing while online. `message` says what being offline means on this screen. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return <Banner isInverted icon="cloud-offline-outline" title={t('offline')} message={message} />;
}
