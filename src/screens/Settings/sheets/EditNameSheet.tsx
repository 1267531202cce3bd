import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DisplayNameField } from '../../../components/DisplayNameField';
import { FormSheet } from '../../../components/FormSheet';
import { displayNameSchema } from '../../../libs/forms/fieldSchemas';
import { useSchemaForm } from '../../../libs/forms/useSchemaForm';
import { useMe, useUpdateMe } from '../../../libs/queries/me';
import type { ScreenProps } from '../../../navigation/types';

const schema = v.object({ displayName: displayNameSchema });

export function EditNameSheet({ navigation }: ScreenProps<'EditName'>): ReactElement {
  const { t } = useTranslation('settings');
  const updateMe = useUpdateMe();
  const { control, formState, handleSubmit } = useSchemaForm(schema, {
    displayName: useMe().data?.user.displayName ?? '',
  });
  const submitForm = handleSubmit(values =>
    updateMe.mutate(values, { onSuccess: () => navigation.goBack() }),
  );

  return (
    <FormSheet
      title={t('profile.sheetTitle')}
      subtitle={t('profile.sheetMessage')}
      submitLabel={t('profile.save')}
      submission={updateMe}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={navigation.goBack}
    >
      <DisplayNameField
        control={control}
        name="displayName"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
