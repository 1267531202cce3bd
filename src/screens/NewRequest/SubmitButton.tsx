import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { usePartnerName } from '../../libs/hooks/usePartnerName';
import type { Rules } from '../../types/api.generated';
import type { RequestFormControl } from './requestFormSchema';
import { useFormPreview } from './useFormPreview';

interface SubmitButtonProps {
  control: RequestFormControl;
  rules: Rules;
  isLoading: boolean;
  onPress: () => void;
}

/** Its label says whether the partner will be asked or only told. */
export function SubmitButton({ control, rules, ...buttonProps }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const name = usePartnerName();
  const { preview } = useFormPreview(control, rules);
  return (
    <Button label={t(preview === 'auto_approved' ? 'inform' : 'ask', { name })} {...buttonProps} />
  );
}
