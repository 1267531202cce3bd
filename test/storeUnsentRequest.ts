import type { QueuedAction } from '../src/libs/queue/queueStore';
import type { Environment } from './environment';
import { buildNewRequest } from './factories/requests';

/** A `prepare` option that queues one new request. It stays unsent, because its route fails. */
export function storeUnsentRequest({ api, device }: Environment): void {
  const action: QueuedAction = {
    type: 'create',
    id: 'action-1',
    coupleId: 'couple-1',
    requestId: 'unsent-request',
    requestTitle: 'Rain jacket',
    queuedAt: '2026-03-10T12:00:00Z',
    body: buildNewRequest(),
    photoPath: null,
  };
  const queue = { version: 1, actions: [action], droppedActions: [] };
  device.storedItems.set('users/alex/queue', JSON.stringify(queue));
  api.failRoute('POST /requests', 'unreachable');
}
