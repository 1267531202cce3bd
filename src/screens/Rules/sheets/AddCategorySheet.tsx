import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { createRequiredTextSchema } from '../../../libs/forms/fieldSchemas';
import { useSchemaForm } from '../../../libs/forms/useSchemaForm';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import { i18n } from '../../../libs/i18n/i18n';
import { maxLengths } from '../../../libs/utils/fieldLimits';
import { useProposalSheet } from './useProposalSheet';

const schema = v.object({
  name: createRequiredTextSchema(maxLengths.categoryName, i18n.t('rules:categories.missing')),
});

export function AddCategorySheet(): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'categories' });
  const name = usePartnerName();
  const { proposeChange, sheetProps } = useProposalSheet();
  const { control, formState, handleSubmit } = useSchemaForm(schema, { name: '' });
  const submitForm = handleSubmit(payload => proposeChange({ kind: 'category_add', payload }));

  return (
    <FormSheet
      {...sheetProps}
      title={t('addTitle')}
      subtitle={t('addMessage', { name })}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('field')}
        characterLimit={maxLengths.categoryName}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
