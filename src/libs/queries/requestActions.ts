import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';

import type { PurchaseRequest, PurchaseRequestDetail } from '../../types/api.generated';
import { refreshRequest, storeRequest } from '../cache/requestCache';
import { useCouple } from '../hooks/useCouple';
import { useSession } from '../hooks/useSession';
import { useSingleFlight } from '../hooks/useSingleFlight';
import type { BaseAction, NewRequest, Transition } from '../queue/queueStore';
import { markResourceRead } from './notifications';

// A queued write succeeds once it is stored on the device, offline too. If the server refuses it
// later, `useDroppedActions` has the notice.

export type CreateRequestInput = NewRequest & { photoPath: string | null };
type TransitionInput = Omit<Transition, 'version'> & { request: PurchaseRequest };
type CommentInput = { request: PurchaseRequest; note: string };

/** Queues a new request. The result is its id. */
export function useCreateRequest(): UseMutationResult<string, Error, CreateRequestInput> {
  const { queue } = useSession();
  const { couple } = useCouple();
  return useMutation({
    mutationFn: useSingleFlight(async ({ photoPath, ...body }: CreateRequestInput) => {
      const request = { id: generateUuid(), coupleId: couple.id, title: body.title };
      await queue.enqueueAction({ ...buildBaseAction(request), type: 'create', body, photoPath });
      return request.id;
    }),
  });
}

/** Queues a transition of `request`, which must be the version that the user saw. */
export function useTransitionRequest(): UseMutationResult<void, Error, TransitionInput> {
  const session = useSession();
  return useMutation({
    mutationFn: useSingleFlight(({ request, ...transition }: TransitionInput) =>
      session.queue.enqueueAction({
        ...buildBaseAction(request),
        type: 'transition',
        body: { ...transition, version: request.version },
      }),
    ),
    onSuccess: (_, { request }) => markResourceRead(session, request.id),
  });
}

/** Queues a note for the request's timeline. */
export function useCommentOnRequest(): UseMutationResult<void, Error, CommentInput> {
  const { queue } = useSession();
  return useMutation({
    mutationFn: useSingleFlight(({ request, note }: CommentInput) =>
      queue.enqueueAction({ ...buildBaseAction(request), type: 'comment', body: { note } }),
    ),
  });
}

export function useStopSending(requestId: string): UseMutationResult<void, Error, void> {
  const { queue } = useSession();
  return useMutation({ mutationFn: () => queue.stopSending(requestId) });
}

/** A reminder is not queued: by the time that it arrived, the request might be answered. */
export function useSendReminder(
  requestId: string,
): UseMutationResult<PurchaseRequestDetail, Error, void> {
  const { http, queryClient } = useSession();
  return useMutation({
    mutationFn: async () =>
      (await http.post<PurchaseRequestDetail>(`/requests/${requestId}/reminder`)).data,
    onSuccess: request => storeRequest(queryClient, request),
    onError: () => refreshRequest(queryClient, requestId),
  });
}

function buildBaseAction(request: Pick<PurchaseRequest, 'id' | 'coupleId' | 'title'>): BaseAction {
  return {
    id: generateUuid(),
    coupleId: request.coupleId,
    requestId: request.id,
    requestTitle: request.title,
    queuedAt: new Date().toISOString(),
  };
}
