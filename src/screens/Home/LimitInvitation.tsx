import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCard } from '../../components/OptionCard';
import { useCouple } from '../../libs/hooks/useCouple';
import type { Rules } from '../../types/api.generated';

// A couple that has no limit after this long has chosen to ask about everything.
const NEW_COUPLE_DAYS = 30;

export function LimitInvitation({ rules }: { rules: Rules }): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { couple } = useCouple();
  const isNewCouple = differenceInCalendarDays(Date.now(), couple.createdAt) < NEW_COUPLE_DAYS;
  const isProposed = rules.pendingChanges.some(ruleChange => ruleChange.kind === 'limit');
  if (!isNewCouple || rules.approvalLimitMinor > 0 || isProposed) {
    return null;
  }
  return (
    <OptionCard
      icon="options"
      tone="pending"
      title={t('limitInvitation.title')}
      description={t('limitInvitation.description')}
      onPress={() => navigation.navigate('ChangeLimit')}
    />
  );
}
