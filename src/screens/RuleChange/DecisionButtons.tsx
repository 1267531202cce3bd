import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MutationError } from '../../components/MutationError';
import { useSession } from '../../libs/hooks/useSession';
import { useDecideRuleChange, type RuleChangeDecision } from '../../libs/queries/ruleChanges';
import type { RuleChange } from '../../types/api.generated';

interface DecisionButtonsProps {
  ruleChange: RuleChange;
  onDone: () => void;
}

export function DecisionButtons({ ruleChange, onDone }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'change' });
  const { userId } = useSession();
  const {
    mutate: decideChange,
    error,
    isPending,
    variables: sentDecision,
  } = useDecideRuleChange(ruleChange.id);
  const decisions: RuleChangeDecision[] =
    ruleChange.proposerId === userId ? ['withdraw'] : ['confirm', 'decline'];
  return (
    <>
      <MutationError error={error} />
      {ruleChange.status === 'pending' ? (
        decisions.map(decision => (
          <Button
            key={decision}
            variant={decision === 'confirm' ? 'primary' : 'outline'}
            label={t(`decisions.${decision}`)}
            isLoading={isPending && decision === sentDecision}
            isDisabled={isPending && decision !== sentDecision}
            onPress={() => decideChange(decision)}
          />
        ))
      ) : (
        <Button variant="soft" label={t('done')} onPress={onDone} />
      )}
    </>
  );
}
