import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CategoryTile } from '../../components/CategoryTile';
import { createThemedStyles } from '../../libs/theme/createThemedStyles';
import { sizes, spacing } from '../../libs/theme/metrics';
import type { BuiltinCategoryKey, RuleChange } from '../../types/api.generated';
import { PendingChangeChip } from './PendingChangeChip';

interface CategoryRowProps extends PropsWithChildren {
  name: string;
  categoryKey: BuiltinCategoryKey | null;
  pendingChanges: RuleChange[];
}

/** A category with its pending changes. `children` is the control at the end of the row. */
export function CategoryRow({
  name,
  categoryKey,
  pendingChanges,
  children,
}: CategoryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <CategoryTile categoryKey={categoryKey} size={sizes.rowIcon} />
      <View style={styles.content}>
        <AppText style={styles.name}>{name}</AppText>
        {pendingChanges.map(ruleChange => (
          <PendingChangeChip key={ruleChange.id} ruleChange={ruleChange} />
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 57,
  },
  content: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.sm,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
}));
