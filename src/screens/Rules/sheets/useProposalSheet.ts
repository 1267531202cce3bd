import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FormSheetProps } from '../../../components/FormSheet';
import { usePartnerName } from '../../../libs/hooks/usePartnerName';
import { useProposeRuleChange } from '../../../libs/queries/ruleChanges';
import type { RuleChangeBody } from '../../../types/api.generated';
import { useProposedToast } from '../useProposedToast';

interface ProposalSheet {
  /** Sends the proposal, and closes the sheet once the server has accepted it. */
  proposeChange(body: RuleChangeBody): void;
  sheetProps: Pick<FormSheetProps, 'submitLabel' | 'submission' | 'onClose'>;
}

/** Returns what every sheet that proposes a rule change has in common. */
export function useProposalSheet(): ProposalSheet {
  const { t } = useTranslation('rules');
  const navigation = useNavigation();
  const name = usePartnerName();
  const showProposedToast = useProposedToast();
  const submission = useProposeRuleChange();

  function handleSuccess(): void {
    showProposedToast();
    navigation.goBack();
  }

  function proposeChange(body: RuleChangeBody): void {
    // The return key still submits while the button is busy.
    if (!submission.isPending) {
      submission.mutate(body, { onSuccess: handleSuccess });
    }
  }

  return {
    proposeChange,
    sheetProps: { submitLabel: t('propose', { name }), submission, onClose: navigation.goBack },
  };
}
