import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { SendCodeBody, SignInResult, VerifyCodeBody } from '../../types/api.generated';
import { useServices } from '../hooks/useServices';
import { useSession, useSessionManager } from '../hooks/useSession';
import { createApiClient } from '../session/session';

export function useRequestCode(): UseMutationResult<void, Error, SendCodeBody> {
  const services = useServices();
  return useMutation({
    mutationFn: async body => {
      await createApiClient(services).post('/auth/code', body);
    },
  });
}

export function useVerifyCode(): UseMutationResult<void, Error, VerifyCodeBody> {
  const services = useServices();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async body => {
      const { data } = await createApiClient(services).post<SignInResult>('/auth/verify', body);
      await sessionManager.signIn({ token: data.token, userId: data.user.id });
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const sessionManager = useSessionManager();
  const session = useSession();
  return useMutation({ mutationFn: () => sessionManager.signOut(session) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const sessionManager = useSessionManager();
  const session = useSession();
  return useMutation({ mutationFn: () => sessionManager.deleteAccount(session) });
}
