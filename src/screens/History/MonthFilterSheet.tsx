import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { useCouple } from '../../libs/hooks/useCouple';
import { useDateFormatters } from '../../libs/hooks/useDateFormatters';
import type { ScreenProps } from '../../navigation/types';
import { useApplyFilters } from './useApplyFilters';

export function MonthFilterSheet({
  navigation,
  route: { params },
}: ScreenProps<'MonthFilter'>): ReactElement {
  const { t } = useTranslation('history', { keyPrefix: 'month' });
  const applyFilters = useApplyFilters();
  const { formatMonth } = useDateFormatters();
  const { createdAt, dissolvedAt } = useCouple(params.coupleId).couple;
  const monthStarts = eachMonthOfInterval({ start: createdAt, end: dissolvedAt ?? Date.now() })
    .map(month => month.toISOString())
    .reverse();
  return (
    <Sheet title={t('label')} onClose={navigation.goBack}>
      <View role="radiogroup" aria-label={t('label')}>
        <RadioRow
          label={t('all')}
          isSelected={params.monthStart === undefined}
          onPress={() => applyFilters({ ...params, monthStart: undefined })}
        />
        {monthStarts.map(monthStart => (
          <RadioRow
            key={monthStart}
            label={formatMonth(monthStart)}
            isSelected={monthStart === params.monthStart}
            onPress={() => applyFilters({ ...params, monthStart })}
          />
        ))}
      </View>
    </Sheet>
  );
}
