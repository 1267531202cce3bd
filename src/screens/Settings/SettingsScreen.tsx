import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import packageJson from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { NavigationRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PastCouples } from '../../components/PastCouples';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { SectionHeader } from '../../components/SectionHeader';
import { useMe } from '../../libs/queries/me';
import { spacing } from '../../libs/theme/metrics';
import type { ScreenProps } from '../../navigation/types';
import { CoupleSection } from './CoupleSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfilePanel } from './ProfilePanel';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { data: me } = useMe();
  return (
    <Screen header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <ScreenBody>
        <OfflineBanner message={t('offline')} />
        {me && (
          <>
            <ProfilePanel user={me.user} onEdit={() => navigation.navigate('EditName')} />
            <PreferencesSection user={me.user} />
            {me.couple && <CoupleSection />}
            <PastCouples
              me={me}
              onOpenHistory={coupleId => navigation.navigate('PastHistory', { coupleId })}
            />
          </>
        )}
        <View>
          <SectionHeader title={t('account')} />
          <NavigationRow
            leading={<Icon name="trash-outline" size={22} color="error" />}
            label={t('delete.label')}
            labelColor="error"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
        <View style={styles.footer}>
          <Button
            icon="log-out-outline"
            label={t('signOut.label')}
            onPress={() => navigation.navigate('SignOut')}
          />
          <AppText variant="footnote" color="textSecondary" isCentered>
            {t('version', { version: packageJson.version })}
          </AppText>
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginTop: 'auto', paddingTop: spacing.xs },
});
