import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { DisplayNameField } from '../../components/DisplayNameField';
import { Header } from '../../components/Header';
import { MutationError } from '../../components/MutationError';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenIntro } from '../../components/ScreenIntro';
import { displayNameSchema } from '../../libs/forms/fieldSchemas';
import { useSchemaForm } from '../../libs/forms/useSchemaForm';
import { useServices } from '../../libs/hooks/useServices';
import { useCreateCouple } from '../../libs/queries/couples';
import { useMe } from '../../libs/queries/me';
import type { ScreenProps } from '../../navigation/types';
import { CurrencyField } from './CurrencyField';

const schema = v.object({ displayName: displayNameSchema });

export function CreateCoupleScreen({
  navigation,
  route,
}: ScreenProps<'CreateCouple'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const { locale } = useServices();
  const currency = route.params?.currency ?? locale.getCurrencyCode();
  const createCouple = useCreateCouple();
  const { control, handleSubmit } = useSchemaForm(schema, {
    displayName: useMe().data?.user.displayName ?? '',
  });
  const submitForm = handleSubmit(({ displayName }) =>
    createCouple.mutate({ displayName, currency }),
  );

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <>
          <MutationError error={createCouple.error} />
          <Button
            label={t('create.submit')}
            isLoading={createCouple.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenBody>
        <ScreenIntro title={t('create.title')}>{t('create.explanation')}</ScreenIntro>
        <DisplayNameField control={control} name="displayName" autoFocus />
        <CurrencyField
          code={currency}
          onPress={() => navigation.navigate('CurrencyPicker', { currency })}
        />
      </ScreenBody>
    </Screen>
  );
}
