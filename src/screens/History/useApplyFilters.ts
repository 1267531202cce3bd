import { useNavigation } from '@react-navigation/native';

import type { HistoryParams } from '../../navigation/types';

/** Returns a function that closes a filter sheet and passes `params` to the History below it. */
export function useApplyFilters(): (params: HistoryParams) => void {
  const navigation = useNavigation();
  return params =>
    params.coupleId === undefined
      ? navigation.navigate('Tabs', { screen: 'History', params }, { pop: true })
      : navigation.navigate('PastHistory', params, { pop: true });
}
