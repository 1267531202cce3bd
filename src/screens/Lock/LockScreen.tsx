import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useAppLock } from '../../libs/hooks/useAppLock';
import { useSignOut } from '../../libs/queries/auth';
import { useQueuedActions } from '../../libs/queue/useQueuedActions';
import { spacing } from '../../libs/theme/metrics';

export function LockScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { unlockApp } = useAppLock();
  const signOut = useSignOut();
  const unsentCount = useQueuedActions().length;
  const [wasSignOutPressed, setWasSignOutPressed] = useState(false);
  const isWarningShown = wasSignOutPressed && unsentCount > 0;

  function handleSignOut(): void {
    if (unsentCount === 0 || isWarningShown) {
      signOut.mutate();
    }
    setWasSignOutPressed(true);
  }

  return (
    <Screen
      footer={
        <>
          {isWarningShown && (
            <InlineError message={t('signOut.unsentWarning', { count: unsentCount })} />
          )}
          <Button icon="lock-open-outline" label={t('lock.unlock')} onPress={unlockApp} />
          <Button
            variant="plain"
            label={isWarningShown ? t('signOut.confirmUnsent') : t('signOut.label')}
            onPress={handleSignOut}
          />
        </>
      }
    >
      <ScreenBody>
        <View style={styles.content}>
          <Logo width={80} />
          <ScreenIntro isCentered title={t('lock.title')}>
            {t('lock.message')}
          </ScreenIntro>
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', flexGrow: 1, gap: spacing.screen, justifyContent: 'center' },
});
