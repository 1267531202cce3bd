import { useQuery } from '@tanstack/react-query';

import type { UnlockMethod } from '../../services/biometrics.service';
import { queryKeys } from '../cache/queryKeys';
import { useServices } from './useServices';

/** Undefined until known. It is read again when the app returns from the system settings. */
export function useUnlockMethod(): UnlockMethod | undefined {
  const { biometrics } = useServices();
  return useQuery({
    queryKey: queryKeys.unlockMethod,
    queryFn: () => biometrics.getUnlockMethod(),
  }).data;
}
