import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFailureCode } from '../../services/apiError';
import type { PushPermission } from '../../services/push.service';
import { queryKeys } from '../cache/queryKeys';
import { useAppLock } from '../hooks/useAppLock';
import { useSession } from '../hooks/useSession';
import { useMe } from '../queries/me';

type NotificationProblem = 'denied' | 'failed';

/** Registers the session's push token, and asks for permission once the user is paired. */
export function usePushSetup(isPaired: boolean): void {
  const { push, queryClient } = useSession();
  const { isContentVisible } = useAppLock();
  const permission = usePushPermission();
  usePushRegistration();

  const { mutate: requestPermission, isIdle } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: answer => queryClient.setQueryData(queryKeys.pushPermission, answer),
  });

  const shouldRequest = isPaired && isContentVisible && isIdle && permission === 'undetermined';
  useEffect(() => {
    if (shouldRequest) {
      requestPermission();
    }
  }, [shouldRequest, requestPermission]);
}

/** Returns why notifications do not arrive, or null if they do or the user turned them off. */
export function useNotificationProblem(): NotificationProblem | null {
  const { data: me } = useMe();
  const permission = usePushPermission();
  const { error: registrationError } = usePushRegistration();

  if (!me?.user.notificationsEnabled) {
    return null;
  }
  if (permission === 'denied') {
    return 'denied';
  }
  const hasRegistrationFailed =
    registrationError !== null && getFailureCode(registrationError) !== 'offline';
  return hasRegistrationFailed || me.notificationDeliveryFailed ? 'failed' : null;
}

/** It is read again when the app returns from the system settings. */
function usePushPermission(): PushPermission | undefined {
  const { push } = useSession();
  return useQuery({ queryKey: queryKeys.pushPermission, queryFn: () => push.permission() }).data;
}

/** A query, so that a failed registration is repeated on reconnect and in the foreground. */
function usePushRegistration(): UseQueryResult<string> {
  const { http, push } = useSession();
  return useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: async () => {
      const token = await push.register();
      await http.put('/me/push-token', { token });
      return token;
    },
    staleTime: Infinity,
  });
}
