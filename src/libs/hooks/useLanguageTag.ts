import { useMemo } from 'react';

import { useServices } from './useServices';

export function useLanguageTag(): string {
  const { locale } = useServices();
  return useMemo(() => locale.getLanguageTag(), [locale]);
}
