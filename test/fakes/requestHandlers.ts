import type {
  PurchaseRequestDetail,
  RequestAction,
  RequestStatus,
} from '../../src/types/api.generated';
import { ALEX } from '../factories/accounts';
import { buildEvent, buildOwnRequest } from '../factories/requests';
import { ErrorReply, type ApiCall } from './fakeApi';

const PAGE_SIZE = 30;

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(other => other.id === id);
  if (!item) {
    throw new ErrorReply('not_found');
  }
  return item;
}

export function saveById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return [item, ...items.filter(other => other.id !== item.id)];
}

export function createRequestHandlers(data: { requests: PurchaseRequestDetail[] }) {
  function saveRequest(request: PurchaseRequestDetail) {
    const savedRequest = { ...request, updatedAt: new Date().toISOString() };
    data.requests = saveById(data.requests, savedRequest);
    return savedRequest;
  }

  return {
    'GET /requests': ({ query }: ApiCall) => {
      const requests = data.requests.filter(request => matchesQuery(request, query));
      const endIndex = Number(query.cursor ?? 0) + PAGE_SIZE;
      return {
        items: requests.slice(endIndex - PAGE_SIZE, endIndex).map(convertToListItem),
        nextCursor: endIndex < requests.length ? String(endIndex) : null,
      };
    },
    'POST /requests': ({ body }: ApiCall) => saveRequest(buildOwnRequest(body)),
    'GET /requests/:id': ({ id }: ApiCall) => findById(data.requests, id),
    'POST /requests/:id/transition': ({ id, body }: ApiCall) =>
      saveRequest({
        ...findById(data.requests, id),
        ...getChanges(body.action as RequestAction),
        version: Number(body.version) + 1,
      }),
    'POST /requests/:id/comments': ({ id, body }: ApiCall) => {
      const request = findById(data.requests, id);
      const event = buildEvent({
        id: String(body.eventId),
        type: 'commented',
        actorId: ALEX.id,
        note: String(body.note),
      });
      return saveRequest({ ...request, events: [...request.events, event] });
    },
    'POST /requests/:id/reminder': ({ id }: ApiCall) =>
      saveRequest({ ...findById(data.requests, id), reminderAvailableAt: null }),
    'PUT /requests/:id/photo': ({ id }: ApiCall) =>
      saveRequest({ ...findById(data.requests, id), hasPhoto: true }),
    'GET /requests/:id/photo': () => new ArrayBuffer(8),
  };
}

function matchesQuery(request: PurchaseRequestDetail, query: ApiCall['query']) {
  const statuses = (query.status ?? [request.status]) as RequestStatus[];
  return (
    query.state === (request.closedAt === null ? 'open' : 'closed') &&
    query.coupleId === request.coupleId &&
    (query.categoryId ?? request.categoryId) === request.categoryId &&
    statuses.includes(request.status) &&
    request.title.toLowerCase().includes(String(query.search ?? '').toLowerCase())
  );
}

function convertToListItem(request: PurchaseRequestDetail) {
  return { ...request, events: undefined, canComment: undefined, reminderAvailableAt: undefined };
}

function getChanges(action: RequestAction): Partial<PurchaseRequestDetail> {
  const closed = { closedAt: new Date().toISOString(), availableActions: [], canComment: false };
  const pauseUntil = new Date(Date.now() + 3_600_000).toISOString();
  const changesByAction: Record<RequestAction, Partial<PurchaseRequestDetail>> = {
    approve: { ...closed, status: 'approved' },
    approve_with_conditions: { ...closed, status: 'approved_with_conditions' },
    decline: { ...closed, status: 'declined' },
    withdraw: { ...closed, status: 'withdrawn' },
    accept_compromise: { ...closed, status: 'compromise_accepted' },
    propose_compromise: { status: 'compromise_proposed', availableActions: ['pause'] },
    reject_compromise: { status: 'pending', availableActions: ['pause', 'withdraw'] },
    pause: { status: 'paused', pauseUntil, availableActions: ['resume'], canComment: false },
    resume: { status: 'pending', pauseUntil: null, availableActions: ['pause'], canComment: true },
    mark_bought: { bought: true, availableActions: [] },
  };
  return changesByAction[action];
}
