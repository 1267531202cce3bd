import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { NavigationRow, SwitchRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppearance } from '../../libs/hooks/useAppearance';
import { useAppLock } from '../../libs/hooks/useAppLock';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useToast } from '../../libs/hooks/useToast';
import { useUnlockMethod } from '../../libs/hooks/useUnlockMethod';
import { useUpdateMe } from '../../libs/queries/me';
import type { User } from '../../types/api.generated';

export function PreferencesSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { appearance } = useAppearance();
  return (
    <View>
      <SectionHeader title={t('preferences')} />
      <NotificationsRow isEnabled={user.notificationsEnabled} />
      <AppLockRow />
      <NavigationRow
        leading={<Icon name="contrast" size={22} />}
        label={t('appearance.label')}
        value={t(`appearance.${appearance}`)}
        onPress={() => navigation.navigate('Appearance')}
      />
    </View>
  );
}

function NotificationsRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation('settings');
  const showErrorToast = useErrorToast();
  const updateMe = useUpdateMe();
  return (
    <SwitchRow
      leading={<Icon name="notifications-outline" size={22} />}
      label={t('notifications.label')}
      description={t('notifications.description')}
      isOn={isEnabled}
      isDisabled={updateMe.isPending}
      onChange={notificationsEnabled =>
        updateMe.mutate({ notificationsEnabled }, { onError: showErrorToast })
      }
    />
  );
}

function AppLockRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const { isEnabled, setEnabled } = useAppLock();
  const unlockMethod = useUnlockMethod() ?? 'passcode';

  async function changeAppLock(shouldEnable: boolean): Promise<void> {
    const result = await setEnabled(shouldEnable);
    if (result === 'failed') {
      showToast({ message: t('appLock.failed'), tone: 'error' });
    }
  }

  return (
    <SwitchRow
      leading={<Icon name="finger-print-outline" size={22} />}
      label={t('appLock.label')}
      description={t(`appLock.descriptions.${unlockMethod}`)}
      isOn={isEnabled}
      isDisabled={unlockMethod === 'none'}
      onChange={shouldEnable => changeAppLock(shouldEnable).catch(showErrorToast)}
    />
  );
}
