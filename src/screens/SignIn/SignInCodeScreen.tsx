import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useVerifyCode } from '../../libs/queries/auth';
import { CODE_LENGTH, parseSignInCode } from '../../libs/utils/codes';
import type { ScreenProps } from '../../navigation/types';
import { ResendCodeButton } from './ResendCodeButton';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('onboarding');
  const getErrorMessage = useErrorMessage();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // A complete code is not submitted automatically, so that a correction never uses an attempt.
  function changeCode(text: string): void {
    setCode(parseSignInCode(text));
    setErrorMessage(null);
  }

  function submitCode(): void {
    if (code.length < CODE_LENGTH) {
      setErrorMessage(t('code.incomplete'));
      return;
    }
    verifyCode.mutate(
      { email, code },
      { onError: error => setErrorMessage(getErrorMessage(error)) },
    );
  }

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <Button label={t('code.submit')} isLoading={verifyCode.isPending} onPress={submitCode} />
      }
    >
      <ScreenBody>
        <ScreenIntro title={t('code.title')}>
          {t('code.explanationStart')}
          <AppText variant="subheadStrong">{email}</AppText>
          {t('code.explanationEnd')}
        </ScreenIntro>
        <CodeInput
          aria-label={t('code.label')}
          value={code}
          errorMessage={errorMessage}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          onChangeText={changeCode}
          onSubmitEditing={verifyCode.isPending ? undefined : submitCode}
        />
        <ResendCodeButton email={email} onSent={() => changeCode('')} />
      </ScreenBody>
    </Screen>
  );
}
