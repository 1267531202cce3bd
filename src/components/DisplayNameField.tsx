import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { maxLengths } from '../libs/utils/fieldLimits';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function DisplayNameField<Values extends FieldValues, Output>(
  fieldProps: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('displayName')}
      characterLimit={maxLengths.displayName}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
