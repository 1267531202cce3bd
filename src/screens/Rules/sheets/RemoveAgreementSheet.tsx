import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgreementPanel } from '../../../components/AgreementPanel';
import { FormSheet } from '../../../components/FormSheet';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import type { ScreenProps } from '../../../navigation/types';
import { useProposalSheet } from './useProposalSheet';

export function RemoveAgreementSheet({ route }: ScreenProps<'RemoveAgreement'>): ReactElement {
  const { agreement } = route.params;
  const { t } = useTranslation('rules', { keyPrefix: 'agreements' });
  const name = usePartnerName();
  const { proposeChange, sheetProps } = useProposalSheet();
  return (
    <FormSheet
      {...sheetProps}
      title={t('removeTitle')}
      subtitle={t('removeMessage', { name })}
      onSubmit={() =>
        proposeChange({ kind: 'agreement_remove', payload: { agreementId: agreement.id } })
      }
    >
      <AgreementPanel text={agreement.text} />
    </FormSheet>
  );
}
