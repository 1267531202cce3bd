import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { usePendingLink } from '../../libs/hooks/usePendingLink';
import { useWasSessionRevoked } from '../../libs/hooks/useSession';
import { spacing } from '../../libs/theme/metrics';
import { fonts } from '../../libs/theme/typography';
import { ColorSchemeContext } from '../../libs/theme/useTheme';
import { getInviteLink } from '../../libs/utils/codes';
import type { ScreenProps } from '../../navigation/types';
import { WelcomeIllustration } from './WelcomeIllustration';

// Like any link it stays pending until sign-in, then opens Join with an empty field.
const EMPTY_INVITE_LINK = getInviteLink('');

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'errors']);
  const { pendingLink, openLink, clearPendingLink } = usePendingLink();
  const wasSessionRevoked = useWasSessionRevoked();

  function startWithEmail(): void {
    if (pendingLink === EMPTY_INVITE_LINK) {
      clearPendingLink();
    }
    navigation.navigate('SignInEmail');
  }

  function startWithInviteCode(): void {
    openLink(pendingLink ?? EMPTY_INVITE_LINK);
    navigation.navigate('SignInEmail');
  }

  return (
    <ColorSchemeContext value="dark">
      <Screen
        isFullBleed
        footer={
          <>
            {wasSessionRevoked && <InlineError message={t('errors:codes.unauthorized')} />}
            <Button label={t('welcome.continueWithEmail')} onPress={startWithEmail} />
            <Button
              variant="outline"
              label={t('welcome.haveInviteCode')}
              onPress={startWithInviteCode}
            />
          </>
        }
      >
        <ScreenBody>
          <WelcomeIllustration />
          <View style={styles.wordmark}>
            <Logo width={46} />
            <AppText role="heading" variant="largeTitle" style={styles.wordmarkStart}>
              {t('welcome.wordmarkStart')}
              <AppText variant="largeTitle" style={styles.wordmarkEnd}>
                {t('welcome.wordmarkEnd')}
              </AppText>
            </AppText>
          </View>
          <AppText style={styles.explanation}>{t('welcome.explanation')}</AppText>
        </ScreenBody>
      </Screen>
    </ColorSchemeContext>
  );
}

const wordmarkSize = { fontSize: 40, lineHeight: 48 };

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  wordmarkStart: { ...wordmarkSize, fontFamily: fonts.regular },
  wordmarkEnd: wordmarkSize,
  explanation: { fontSize: 17, lineHeight: 25 },
});
