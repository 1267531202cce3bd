import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryTile } from '../../components/CategoryTile';
import { IconBadge } from '../../components/IconBadge';
import { RadioRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Sheet } from '../../components/Sheet/Sheet';
import { SkeletonBlock } from '../../components/Skeleton';
import { useRules } from '../../libs/queries/rules';
import { sizes } from '../../libs/theme/metrics';
import type { ScreenProps } from '../../navigation/types';
import { useApplyFilters } from './useApplyFilters';

export function CategoryFilterSheet({
  navigation,
  route: { params },
}: ScreenProps<'CategoryFilter'>): ReactElement {
  const { t } = useTranslation('history', { keyPrefix: 'category' });
  const applyFilters = useApplyFilters();
  const { data: rules, error, refetch } = useRules(params.coupleId);
  return (
    <Sheet title={t('label')} onClose={navigation.goBack}>
      <View role="radiogroup" aria-label={t('label')}>
        <RadioRow
          leading={<IconBadge icon="grid" tone="neutral" size={sizes.rowIcon} shape="tile" />}
          label={t('all')}
          isSelected={params.categoryId === undefined}
          onPress={() => applyFilters({ ...params, categoryId: undefined })}
        />
        {rules?.categories.map(({ id, name, builtinKey, archived }) => (
          <RadioRow
            key={id}
            leading={<CategoryTile categoryKey={builtinKey} size={sizes.rowIcon} />}
            label={name}
            value={archived ? t('archived') : undefined}
            isSelected={id === params.categoryId}
            onPress={() => applyFilters({ ...params, categoryId: id })}
          />
        ))}
      </View>
      {!rules && (
        <QueryFallback error={error} onRetry={refetch}>
          <SkeletonBlock height={sizes.rowIcon} />
          <SkeletonBlock height={sizes.rowIcon} />
        </QueryFallback>
      )}
    </Sheet>
  );
}
