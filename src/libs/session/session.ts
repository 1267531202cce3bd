import { onlineManager, type QueryClient } from '@tanstack/react-query';

import {
  createHttpClient,
  type HttpClient,
  type HttpClientOptions,
} from '../../services/http.service';
import type { PushService } from '../../services/push.service';
import type { Services } from '../../services/services';
import type { SocketService } from '../../services/socket.service';
import { persistQueryCache, restoreQueryCache } from '../cache/persistedCache';
import { createQueryClient, refreshQueries } from '../cache/queryClient';
import { queryKeys } from '../cache/queryKeys';
import { startActionQueue, type ActionQueue } from '../queue/actionQueue';
import { createUserItemGetter } from '../storage/userData';
import type { Credentials } from './credentials';
import { removeUnusedUploads } from './unusedUploads';
import { openUserStores, type UserStores } from './userStores';

/** Everything that belongs to one sign-in. None of it is shared with the next user. */
export interface Session extends Credentials {
  http: HttpClient;
  push: PushService;
  queryClient: QueryClient;
  queue: ActionQueue;
  socket: SocketService;
  stores: UserStores;
  /** Cancels the session's calls, and stops its socket and its writes to storage. */
  close(): void;
}

export function createApiClient(
  services: Services,
  options: Pick<HttpClientOptions, 'token' | 'signal' | 'onUnauthorized'> = {},
): HttpClient {
  return createHttpClient({
    apiUrl: services.apiUrl,
    adapter: services.transport.httpAdapter,
    isOnline: () => onlineManager.isOnline(),
    ...options,
  });
}

/** Loads the user's stored data and resumes their queue. It waits for no API call. */
export async function openSession(
  services: Services,
  { token, userId }: Credentials,
  onUnauthorized: () => void,
): Promise<Session> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const getUserItem = createUserItemGetter(services.keyValueStorage, userId, signal);

  const stores = await openUserStores(getUserItem);
  await removeUnusedUploads(services.fileStorage, userId, stores);

  const queryClient = createQueryClient();
  await restoreQueryCache(queryClient, getUserItem('queryCache'));
  const stopPersisting = persistQueryCache(queryClient, getUserItem('queryCache'));

  const http = createApiClient(services, { token, signal, onUnauthorized });
  const socket = services.transport.createSocket({
    apiUrl: services.apiUrl,
    token,
    // If the session is revoked, this call's 401 ends it.
    onRefusal: () => refreshQueries(queryClient, queryKeys.me),
  });
  const queue = startActionQueue({
    fileStorage: services.fileStorage,
    http,
    queryClient,
    signal,
    store: stores.queue,
  });

  function close(): void {
    abortController.abort();
    stopPersisting();
    socket.disconnect();
    queryClient.clear();
  }

  const push = services.createPushService(socket);
  return { token, userId, http, push, queryClient, queue, socket, stores, close };
}
