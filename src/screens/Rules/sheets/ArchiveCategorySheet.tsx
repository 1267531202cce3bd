import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryTile } from '../../../components/CategoryTile';
import { FormSheet } from '../../../components/FormSheet';
import { RadioRow } from '../../../components/ListRow';
import { useRules } from '../../../libs/queries/rules';
import { sizes } from '../../../libs/theme/metrics';
import { getActiveCategories } from '../../../libs/utils/getActiveCategories';
import { useProposalSheet } from './useProposalSheet';

export function ArchiveCategorySheet(): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'categories' });
  const { data: rules } = useRules();
  const { proposeChange, sheetProps } = useProposalSheet();
  const [categoryId, setCategoryId] = useState('');
  const categories = rules ? getActiveCategories(rules) : [];
  return (
    <FormSheet
      {...sheetProps}
      title={t('archive')}
      subtitle={t('archiveMessage')}
      isSubmitDisabled={categoryId === ''}
      onSubmit={() => proposeChange({ kind: 'category_archive', payload: { categoryId } })}
    >
      <View role="radiogroup" aria-label={t('archive')}>
        {categories.map(({ id, name, builtinKey }) => (
          <RadioRow
            key={id}
            leading={<CategoryTile categoryKey={builtinKey} size={sizes.rowIcon} />}
            label={name}
            isSelected={id === categoryId}
            onPress={() => setCategoryId(id)}
          />
        ))}
      </View>
    </FormSheet>
  );
}
