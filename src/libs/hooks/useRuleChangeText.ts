import { useTranslation } from 'react-i18next';

import type { RuleChange } from '../../types/api.generated';
import { formatAmount } from '../utils/formatAmount';
import { useAmountFormat } from './useAmountFormat';
import { usePartnerName } from './usePartnerName';
import { useSession } from './useSession';

interface RuleChangeText {
  oldText: string;
  newText: string;
  /** One line that says what would change. */
  summary: string;
}

export function useRuleChangeText(ruleChange: RuleChange): RuleChangeText {
  const { t } = useTranslation('rules');
  const format = useAmountFormat(ruleChange.coupleId);

  function formatLimit(limitMinor: number): string {
    return limitMinor === 0 ? t('values.alwaysAsk') : formatAmount(limitMinor, format);
  }

  function formatAlwaysAsk(alwaysAsk: boolean): string {
    return alwaysAsk ? t('values.alwaysAsk') : t('values.followsLimit');
  }

  switch (ruleChange.kind) {
    case 'limit': {
      const oldText = formatLimit(ruleChange.oldValue);
      const newText = formatLimit(ruleChange.newValue);
      return { oldText, newText, summary: t('values.change', { oldText, newText }) };
    }
    case 'always_ask': {
      const oldText = formatAlwaysAsk(ruleChange.oldValue);
      const newText = formatAlwaysAsk(ruleChange.newValue);
      const summary = t('values.categoryChange', { category: ruleChange.label, newText });
      return { oldText, newText, summary };
    }
    default:
      return {
        oldText: t(`kinds.${ruleChange.kind}.oldValue`),
        newText: t(`kinds.${ruleChange.kind}.newValue`),
        summary: ruleChange.newValue ?? ruleChange.oldValue,
      };
  }
}

/** Returns a label that says which partner must decide a pending rule change. */
export function usePendingChangeLabel({ proposerId, coupleId }: RuleChange): string {
  const { t } = useTranslation('rules');
  const { userId } = useSession();
  const name = usePartnerName(coupleId);
  return proposerId === userId ? t('waitingFor', { name }) : t('review');
}
