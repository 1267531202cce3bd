import { MutationObserver, noop, type QueryClient } from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';

import {
  ApiError,
  getFailureCode,
  getResponseStatus,
  getRetryAfterSeconds,
  isTransientError,
} from '../../services/apiError';
import type { FileStorageService } from '../../services/fileStorage.service';
import type { HttpClient } from '../../services/http.service';
import type { Me, PurchaseRequestDetail } from '../../types/api.generated';
import { queryKeys } from '../cache/queryKeys';
import { refreshRequest, storeRequest } from '../cache/requestCache';
import type { QueuedAction, QueueStore } from './queueStore';
import { sendAction } from './sendAction';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** An action that the server keeps answering with 500 moves to the back after this many retries. */
const MAX_INTERNAL_ERROR_RETRIES = 5;

export interface ActionQueue {
  /** Resolves once `action` is stored. It is sent in the background. */
  enqueueAction(action: QueuedAction): Promise<void>;
  /** Removes the request's action, but not its upload. One that already reached the server still takes effect. */
  stopSending(requestId: string): Promise<void>;
  dismissDroppedAction(actionId: string): Promise<void>;
}

interface ActionQueueOptions {
  fileStorage: FileStorageService;
  http: HttpClient;
  queryClient: QueryClient;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  store: QueueStore;
}

/**
 * `store` is the record of what is unsent. Each of its actions runs as a TanStack Query mutation,
 * which supplies the ordering, the retries and the wait for a connection.
 */
export function startActionQueue({
  fileStorage,
  http,
  queryClient,
  signal,
  store,
}: ActionQueueOptions): ActionQueue {
  function startMutation(action: QueuedAction): void {
    const observer = new MutationObserver(queryClient, {
      mutationFn: () => deliverAction(action),
      onError: error => handleFailure(action, error),
      networkMode: 'online',
      retry: shouldRetry,
      retryDelay: getRetryDelay,
      // Mutations of one scope run in order. An upload must never delay an answer.
      scope: { id: action.type === 'photo' ? 'photos' : 'requests' },
    });
    observer.mutate().catch(noop);
    // Detaches the observer, so that the finished mutation is garbage collected.
    observer.reset();
  }

  function isQueued(action: QueuedAction): boolean {
    return store.getState().actions.includes(action);
  }

  async function deliverAction(action: QueuedAction): Promise<void> {
    if (!isQueued(action)) {
      return;
    }
    const me = queryClient.getQueryData<Me>(queryKeys.me);
    if (me && me.couple?.id !== action.coupleId) {
      throw new ApiError('couple_not_active');
    }
    const response = await sendAction(http, fileStorage, action);
    // If the removal cannot be stored, the next run sends the action again, without effect.
    await completeAction(action, response.data).catch(noop);
  }

  async function completeAction(
    action: QueuedAction,
    request: PurchaseRequestDetail,
  ): Promise<void> {
    storeRequest(queryClient, request);
    const followUps = getFollowUpActions(action);
    await store.updateState(({ actions }) => ({
      actions: [...actions.filter(other => other !== action), ...followUps],
    }));
    followUps.forEach(startMutation);
  }

  async function handleFailure(action: QueuedAction, error: Error): Promise<void> {
    if (signal.aborted || !isQueued(action)) {
      return;
    }
    if (isTransientError(error)) {
      startMutation(action);
      return;
    }
    await store.updateState(({ actions, droppedActions }) => ({
      actions: actions.filter(other => other !== action),
      droppedActions: [...droppedActions, { action, failureCode: getFailureCode(error) }],
    }));
    refreshRequest(queryClient, action.requestId);
  }

  store.getState().actions.forEach(startMutation);

  return {
    async enqueueAction(action) {
      await store.updateState(({ actions }) => ({ actions: [...actions, action] }));
      startMutation(action);
    },
    async stopSending(requestId) {
      await store.updateState(({ actions }) => ({
        actions: actions.filter(
          action => action.requestId !== requestId || action.type === 'photo',
        ),
      }));
      refreshRequest(queryClient, requestId);
    },
    async dismissDroppedAction(actionId) {
      await store.updateState(({ droppedActions }) => ({
        droppedActions: droppedActions.filter(({ action }) => action.id !== actionId),
      }));
    },
  };
}

/** A photo is queued only once its request exists on the server. */
function getFollowUpActions(action: QueuedAction): QueuedAction[] {
  if (action.type !== 'create' || action.photoPath === null) {
    return [];
  }
  const { coupleId, requestId, requestTitle, queuedAt, photoPath } = action;
  const id = generateUuid();
  return [{ type: 'photo', id, coupleId, requestId, requestTitle, queuedAt, photoPath }];
}

function shouldRetry(retryCount: number, error: Error): boolean {
  if (getResponseStatus(error) === 500) {
    return retryCount < MAX_INTERNAL_ERROR_RETRIES;
  }
  return isTransientError(error);
}

function getRetryDelay(retryCount: number, error: Error): number {
  const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs, getRetryAfterSeconds(error) * 1000);
}
