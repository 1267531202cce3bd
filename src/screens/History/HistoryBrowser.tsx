import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/InlineError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchField } from '../../components/SearchField';
import { createTextSchema } from '../../libs/forms/fieldSchemas';
import { parseField } from '../../libs/forms/parseField';
import { spacing } from '../../libs/theme/metrics';
import { maxLengths } from '../../libs/utils/fieldLimits';
import type { HistoryParams } from '../../navigation/types';
import { buildHistoryFilters, type Outcome } from './buildHistoryFilters';
import { FilterChips } from './FilterChips';
import { HistoryList } from './HistoryList';
import { OutcomeTabs } from './OutcomeTabs';

const searchSchema = createTextSchema(maxLengths.title);

interface HistoryBrowserProps {
  /** The category and month are route parameters, because their sheets are routes. */
  params: HistoryParams;
  emptyTitle: string;
  banner?: ReactNode;
  onChangeParams: (params: HistoryParams) => void;
}

/** The search field, the filters and the list of closed requests. */
export function HistoryBrowser({
  params,
  emptyTitle,
  banner,
  onChangeParams,
}: HistoryBrowserProps): ReactElement {
  const { t } = useTranslation('history');
  const [outcome, setOutcome] = useState<Outcome>('all');
  const [search, setSearch] = useState('');
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const parsedSearch = parseField(searchSchema, search);
  const filters = buildHistoryFilters(outcome, parsedSearch.value ?? '', params);
  const isFiltered = Object.values(filters).some(value => value !== undefined);

  function clearFilters(): void {
    setOutcome('all');
    setSearch('');
    // A new key empties the field.
    setSearchFieldKey(searchFieldKey + 1);
    onChangeParams({ categoryId: undefined, monthStart: undefined });
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icons={['search', 'help']}
      title={t('noResults.title')}
      message={t('noResults.message')}
    >
      <Button variant="outline" label={t('noResults.clear')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState icons={['time-outline', 'checkmark-done']} title={emptyTitle} />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField key={searchFieldKey} label={t('search')} onSearch={setSearch} />
        <InlineError message={parsedSearch.errorMessage} />
      </View>
      <OutcomeTabs selectedOutcome={outcome} onSelect={setOutcome} />
      <HistoryList
        coupleId={params.coupleId}
        filters={filters}
        emptyState={emptyState}
        header={
          <View style={styles.listHeader}>
            <OfflineBanner message={t('offline')} />
            {banner}
            <FilterChips params={params} />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  listHeader: { gap: spacing.sm, paddingBottom: spacing.xs, paddingTop: spacing.md },
});
