import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LinkButton } from '../../components/LinkButton';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../libs/theme/metrics';
import { getActiveCategories } from '../../libs/utils/getActiveCategories';
import type { Rules } from '../../types/api.generated';
import { AlwaysAskSwitch } from './AlwaysAskSwitch';
import { CategoryRow } from './CategoryRow';

export function CategoriesSection({ rules }: { rules: Rules }): ReactElement {
  const { t } = useTranslation('rules', { keyPrefix: 'categories' });
  const navigation = useNavigation();
  const categories = getActiveCategories(rules);
  const additions = rules.pendingChanges.filter(ruleChange => ruleChange.kind === 'category_add');
  return (
    <>
      <View>
        <SectionHeader
          title={t('title')}
          accessory={
            <LinkButton label={t('add')} onPress={() => navigation.navigate('AddCategory')} />
          }
        />
        <AppText variant="subhead" color="textSecondary" style={styles.description}>
          {t('description')}
        </AppText>
        {categories.map(category => {
          const pendingChanges = rules.pendingChanges.filter(
            ({ targetId }) => targetId === category.id,
          );
          return (
            <CategoryRow
              key={category.id}
              name={category.name}
              categoryKey={category.builtinKey}
              pendingChanges={pendingChanges}
            >
              <AlwaysAskSwitch
                category={category}
                pendingChange={pendingChanges.find(({ kind }) => kind === 'always_ask')}
              />
            </CategoryRow>
          );
        })}
        {additions.map(addition => (
          <CategoryRow
            key={addition.id}
            name={addition.newValue}
            categoryKey={null}
            pendingChanges={[addition]}
          />
        ))}
      </View>
      {categories.length > 1 && (
        <Button
          isCompact
          variant="soft"
          icon="archive-outline"
          label={t('archive')}
          onPress={() => navigation.navigate('ArchiveCategory')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: spacing.xs, marginTop: -spacing.sm },
});
