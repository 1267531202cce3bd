import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { createLimitSchema } from '../../../libs/forms/fieldSchemas';
import { useSchemaForm } from '../../../libs/forms/useSchemaForm';
import { useAmountFormat } from '../../../libs/hooks/useAmountFormat';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import { useRules } from '../../../libs/queries/rules';
import { formatAmount } from '../../../libs/utils/formatAmount';
import { useProposalSheet } from './useProposalSheet';

export function ChangeLimitSheet(): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'limit' });
  const name = usePartnerName();
  const format = useAmountFormat();
  const { data: rules } = useRules();
  const { proposeChange, sheetProps } = useProposalSheet();
  const { control, formState, handleSubmit } = useSchemaForm(
    v.object({ limit: createLimitSchema(format) }),
    { limit: '' },
  );
  const submitForm = handleSubmit(({ limit }) =>
    proposeChange({ kind: 'limit', payload: { approvalLimitMinor: limit } }),
  );

  return (
    <FormSheet
      {...sheetProps}
      title={t('label')}
      subtitle={t('sheetMessage', { name })}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="limit"
        label={t('field', { currency: format.currency })}
        variant="title"
        autoFocus
        enterKeyHint="done"
        inputMode="decimal"
        onSubmitEditing={() => submitForm()}
      />
      {rules && (
        <AppText variant="footnote" color="textSecondary">
          {t('hint', { limit: formatAmount(rules.approvalLimitMinor, format) })}
        </AppText>
      )}
      {rules?.pendingChanges.some(({ kind }) => kind === 'limit') && (
        <Banner icon="swap-horizontal" message={t('replacesPending')} />
      )}
    </FormSheet>
  );
}
