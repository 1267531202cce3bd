import type { Category, Rules } from '../../types/api.generated';

export function getActiveCategories(rules: Rules): Category[] {
  return rules.categories.filter(category => !category.archived);
}
