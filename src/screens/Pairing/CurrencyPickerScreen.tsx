import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { RadioRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SkeletonBlock } from '../../components/Skeleton';
import { useCurrencies } from '../../libs/queries/currencies';
import { spacing } from '../../libs/theme/metrics';
import { normalizeSearchText } from '../../libs/utils/text';
import type { ScreenProps } from '../../navigation/types';
import type { Currency } from '../../types/api.generated';

export function CurrencyPickerScreen({
  navigation,
  route,
}: ScreenProps<'CurrencyPicker'>): ReactElement {
  const selectedCode = route.params.currency;
  const { t } = useTranslation('onboarding');
  const { data: currencies, error, refetch } = useCurrencies();
  const [search, setSearch] = useState('');

  const emptyContent = currencies ? (
    <EmptyState
      icons={['search', 'cash-outline']}
      title={t('currency.noResults')}
      message={t('currency.noResultsHint')}
    />
  ) : (
    <QueryFallback error={error} onRetry={refetch}>
      <SkeletonBlock height={36} />
      <SkeletonBlock height={36} />
      <SkeletonBlock height={36} />
    </QueryFallback>
  );

  return (
    <Screen header={<Header title={t('currency.title')} onBack={navigation.goBack} />}>
      <View style={styles.search}>
        <SearchField label={t('currency.search')} onSearch={setSearch} />
      </View>
      <ScreenList
        data={findCurrencies(currencies ?? [], search, selectedCode)}
        keyExtractor={currency => currency.code}
        ListEmptyComponent={emptyContent}
        renderItem={({ item: { code, name } }) => (
          <RadioRow
            label={name}
            value={code}
            isSelected={code === selectedCode}
            onPress={() => navigation.popTo('CreateCouple', { currency: code })}
          />
        )}
      />
    </Screen>
  );
}

/** Returns the currencies whose code or name contains `search`, with the selected one first. */
function findCurrencies(currencies: Currency[], search: string, selectedCode: string): Currency[] {
  const searchText = normalizeSearchText(search);
  const matches = currencies.filter(({ code, name }) =>
    normalizeSearchText(`${code} ${name}`).includes(searchText),
  );
  return [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
