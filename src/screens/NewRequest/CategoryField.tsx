import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { CategoryIcon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import type { Category } from '../../types/api.generated';
import type { RequestFormControl } from './requestFormSchema';

interface CategoryFieldProps {
  control: RequestFormControl;
  categories: Category[];
}

/** Has no default, which could let an always-ask purchase be auto-approved by oversight. */
export function CategoryField({ control, categories }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  // A prefilled category comes first, so that it is visible without scrolling.
  const [initialId] = useState(field.value);
  const orderedCategories = [
    ...categories.filter(({ id }) => id === initialId),
    ...categories.filter(({ id }) => id !== initialId),
  ];
  return (
    <>
      <ChipRow role="radiogroup" aria-label={t('category')}>
        {orderedCategories.map(({ id, name, builtinKey }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === field.value}
            leading={
              <CategoryIcon
                categoryKey={builtinKey}
                size={17}
                color={id === field.value ? 'onPrimary' : undefined}
              />
            }
            onPress={() => field.onChange(id)}
          />
        ))}
      </ChipRow>
      <InlineError message={fieldState.error?.message} />
    </>
  );
}
