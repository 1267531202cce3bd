import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { createRequiredTextSchema } from '../../../libs/forms/fieldSchemas';
import { useSchemaForm } from '../../../libs/forms/useSchemaForm';
import { i18n } from '../../../libs/i18n/i18n';
import { maxLengths } from '../../../libs/utils/fieldLimits';
import type { ScreenProps } from '../../../navigation/types';
import { useProposalSheet } from './useProposalSheet';

const schema = v.object({
  text: createRequiredTextSchema(maxLengths.agreement, i18n.t('rules:agreements.missing')),
});

/** Also "Save as rule", which passes the closed request and a suggested text. */
export function AddAgreementSheet({
  route: { params },
}: ScreenProps<'AddAgreement'>): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'agreements' });
  const { proposeChange, sheetProps } = useProposalSheet();
  const { control, formState, handleSubmit } = useSchemaForm(schema, { text: params?.text ?? '' });
  const submitForm = handleSubmit(({ text }) =>
    proposeChange({
      kind: 'agreement_add',
      payload: { text, sourceRequestId: params?.sourceRequestId },
    }),
  );

  return (
    <FormSheet
      {...sheetProps}
      title={params ? t('saveAsRule') : t('sheetTitle')}
      subtitle={t('sheetMessage')}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('field')}
        characterLimit={maxLengths.agreement}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}
