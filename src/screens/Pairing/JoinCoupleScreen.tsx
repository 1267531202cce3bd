import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { DisplayNameField } from '../../components/DisplayNameField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenIntro } from '../../components/ScreenIntro';
import { displayNameSchema } from '../../libs/forms/fieldSchemas';
import { useSchemaForm } from '../../libs/forms/useSchemaForm';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { i18n } from '../../libs/i18n/i18n';
import { useJoinCouple } from '../../libs/queries/couples';
import { useMe } from '../../libs/queries/me';
import { CODE_LENGTH, parseInviteCode } from '../../libs/utils/codes';
import type { ScreenProps } from '../../navigation/types';

const schema = v.object({
  code: v.pipe(v.string(), v.length(CODE_LENGTH, i18n.t('onboarding:join.incomplete'))),
  displayName: displayNameSchema,
});

export function JoinCoupleScreen({ navigation, route }: ScreenProps<'JoinCouple'>): ReactElement {
  const linkedCode = parseInviteCode(route.params?.code ?? '');
  const { t } = useTranslation('onboarding');
  const getErrorMessage = useErrorMessage();
  const joinCouple = useJoinCouple();
  const { control, handleSubmit, setError, setFocus, setValue } = useSchemaForm(schema, {
    code: linkedCode,
    displayName: useMe().data?.user.displayName ?? '',
  });
  const { field: codeField, fieldState: codeState } = useController({ control, name: 'code' });

  // An invite link may also arrive while this screen is open.
  useEffect(() => setValue('code', linkedCode), [linkedCode, setValue]);

  const submitForm = handleSubmit(values =>
    joinCouple.mutate(values, {
      onError: error => setError('code', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <Button label={t('join.submit')} isLoading={joinCouple.isPending} onPress={submitForm} />
      }
    >
      <ScreenBody>
        <ScreenIntro title={t('join.title')}>{t('join.explanation')}</ScreenIntro>
        <CodeInput
          ref={codeField.ref}
          aria-label={t('join.label')}
          value={codeField.value}
          errorMessage={codeState.error?.message}
          autoFocus={linkedCode === ''}
          autoComplete="off"
          enterKeyHint="next"
          keyboardType="ascii-capable"
          onChangeText={text => codeField.onChange(parseInviteCode(text))}
          onSubmitEditing={() => setFocus('displayName')}
        />
        <DisplayNameField
          control={control}
          name="displayName"
          autoFocus={linkedCode !== ''}
          onSubmitEditing={() => submitForm()}
        />
      </ScreenBody>
    </Screen>
  );
}
