import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { createRequiredTextSchema } from '../../../libs/forms/fieldSchemas';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import { i18n } from '../../../libs/i18n/i18n';
import { maxLengths } from '../../../libs/utils/fieldLimits';
import { useProposalSheet } from './useProposalSheet';

const schema = z.object({
  name: createRequiredTextSchema(maxLengths.categoryName, i18n.t('rules:categories.missing')),
});

export function AddCategorySheet(): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'categories' });
  const name = usePartnerName();
  const { proposeChange, sheetProps } = useProposalSheet();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });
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
