import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useSchemaForm } from '../../libs/forms/useSchemaForm';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { i18n } from '../../libs/i18n/i18n';
import { useRequestCode } from '../../libs/queries/auth';
import type { ScreenProps } from '../../navigation/types';
import { getFailureCode } from '../../services/apiError';

// Catches typing errors only. The server applies the full rules.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const schema = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.regex(EMAIL_PATTERN, i18n.t('onboarding:email.invalid')),
  ),
});

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useSchemaForm(schema, { email: '' });

  function showError(error: Error): void {
    const isInvalid = getFailureCode(error) === 'validation_failed';
    setError('email', { message: isInvalid ? t('email.invalid') : getErrorMessage(error) });
  }

  const submitForm = handleSubmit(({ email }) => {
    // The code screen would not avoid a keyboard that is already open when it mounts.
    Keyboard.dismiss();
    requestCode.mutate(
      { email },
      { onSuccess: () => navigation.navigate('SignInCode', { email }), onError: showError },
    );
  });

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <Button label={t('email.submit')} isLoading={requestCode.isPending} onPress={submitForm} />
      }
    >
      <ScreenBody>
        <ScreenIntro title={t('email.title')}>{t('email.explanation')}</ScreenIntro>
        <FormTextField
          control={control}
          name="email"
          label={t('email.label')}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          inputMode="email"
          onSubmitEditing={requestCode.isPending ? undefined : () => submitForm()}
        />
      </ScreenBody>
    </Screen>
  );
}
