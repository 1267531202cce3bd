import { act } from '@testing-library/react-native';

import { useSession } from '../src/libs/hooks/useSession';
import {
  useCommentOnRequest,
  useCreateRequest,
  useTransitionRequest,
  type CreateRequestInput,
} from '../src/libs/queries/requestActions';
import { useOpenRequests } from '../src/libs/queries/requests';
import { useDroppedActions } from '../src/libs/queue/useDroppedActions';
import { useQueuedActions } from '../src/libs/queue/useQueuedActions';
import type { EnvironmentOptions } from './environment';
import { buildNewRequest, buildRequest } from './factories/requests';
import { renderAppHook } from './renderAppHook';

function useQueueHooks() {
  return {
    actions: useQueuedActions(),
    comment: useCommentOnRequest(),
    creation: useCreateRequest(),
    notices: useDroppedActions(),
    openRequests: useOpenRequests().data,
    queue: useSession().queue,
    transition: useTransitionRequest(),
  };
}

/** Renders the offline queue's hooks. The server has one request, which Alex may answer. */
export async function renderQueue(options?: EnvironmentOptions) {
  const request = buildRequest();
  const app = await renderAppHook(useQueueHooks, { requests: [request], ...options });
  const { result } = app;
  return {
    ...app,
    createRequest: (overrides?: Partial<CreateRequestInput>) =>
      act(async () => result.current.creation.mutate(buildNewRequest(overrides))),
    approveRequest: (note?: string) =>
      act(async () => result.current.transition.mutate({ request, action: 'approve', note })),
    commentOnRequest: (note: string) =>
      act(async () => result.current.comment.mutate({ request, note })),
    stopSending: (requestId: string) => act(() => result.current.queue.stopSending(requestId)),
  };
}
