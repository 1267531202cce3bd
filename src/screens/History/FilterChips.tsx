import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { useDateFormatters } from '../../libs/hooks/useDateFormatters';
import { useRules } from '../../libs/queries/rules';
import type { HistoryParams } from '../../navigation/types';

export function FilterChips({ params }: { params: HistoryParams }): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { formatMonth } = useDateFormatters();
  const category = useRules(params.coupleId).data?.categories.find(
    ({ id }) => id === params.categoryId,
  );

  function openSheet(routeName: 'CategoryFilter' | 'MonthFilter'): void {
    // On Android the search field keeps its focus below a sheet, and its keyboard would cover it.
    Keyboard.dismiss();
    navigation.navigate(routeName, params);
  }

  return (
    <ChipRow aria-label={t('filters')}>
      <FilterChip
        label={t('category.label')}
        value={category?.name}
        onPress={() => openSheet('CategoryFilter')}
      />
      <FilterChip
        label={t('month.label')}
        value={params.monthStart && formatMonth(params.monthStart)}
        onPress={() => openSheet('MonthFilter')}
      />
    </ChipRow>
  );
}

interface FilterChipProps {
  label: string;
  value: string | undefined;
  onPress: () => void;
}

function FilterChip({ label, value, onPress }: FilterChipProps): ReactElement {
  return (
    <Chip
      label={value ?? label}
      aria-label={value ? `${label}, ${value}` : label}
      isSelected={value !== undefined}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}
