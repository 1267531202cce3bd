import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { usePartnerName } from '../../libs/hooks/usePartnerName';
import { useServices } from '../../libs/hooks/useServices';
import { useNotificationProblem } from '../../libs/notifications/usePushSetup';

/** Explains why notifications do not arrive. Renders nothing while they do. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation('home');
  const { linking } = useServices();
  const showErrorToast = useErrorToast();
  const name = usePartnerName();
  const problem = useNotificationProblem();
  if (problem === null) {
    return null;
  }
  const openSettingsAction = {
    label: t('notifications.openSettings'),
    onPress: () => linking.openSystemSettings().catch(showErrorToast),
  };
  return (
    <Banner
      icon="notifications-off-outline"
      message={t(`notifications.${problem}`, { name })}
      action={problem === 'denied' ? openSettingsAction : undefined}
    />
  );
}
