import { createFakeKeyValueStorage } from '../../../test/fakes/fakeStorage';
import { createUserItemGetter } from '../storage/userData';
import { openQueueStore } from './queueStore';

// Phones hold queues in this format. Never edit the sample; add one for each new version.
const VERSION_1_QUEUE = `{
  "version": 1,
  "actions": [
    {"type": "create", "id": "a1", "coupleId": "c1", "requestId": "r1", "requestTitle": "Jacket",
     "queuedAt": "2026-03-10T12:00:00.000Z", "photoPath": "users/alex/uploads/p1.jpg",
     "body": {"title": "Jacket", "amountMinor": 8900, "categoryId": "k1", "link": null,
              "reason": "The old one leaks.", "manual": false}},
    {"type": "transition", "id": "a2", "coupleId": "c1", "requestId": "r2", "requestTitle": "Chair",
     "queuedAt": "2026-03-10T12:01:00.000Z",
     "body": {"version": 1, "action": "propose_compromise", "note": "Second hand?",
              "compromiseAmountMinor": 30000}},
    {"type": "transition", "id": "a3", "coupleId": "c1", "requestId": "r3", "requestTitle": "Porto",
     "queuedAt": "2026-03-10T12:02:00.000Z",
     "body": {"version": 2, "action": "pause", "durationHours": 24}},
    {"type": "photo", "id": "a4", "coupleId": "c1", "requestId": "r4", "requestTitle": "Lamp",
     "queuedAt": "2026-03-10T12:03:00.000Z", "photoPath": "users/alex/uploads/p2.jpg"}
  ],
  "droppedActions": [
    {"failureCode": "invalid_transition",
     "action": {"type": "comment", "id": "a5", "coupleId": "c1", "requestId": "r5",
                "requestTitle": "Bike", "queuedAt": "2026-03-10T11:00:00.000Z",
                "body": {"note": "Which shop?"}}}
  ]
}`;

async function openStore(storedQueue: string) {
  const items = new Map([['users/alex/queue', storedQueue]]);
  const { signal } = new AbortController();
  const getUserItem = createUserItemGetter(createFakeKeyValueStorage(items), 'alex', signal);
  return { items, getUserItem, store: await openQueueStore(getUserItem) };
}

it('opens a version 1 queue with every field', async () => {
  const { store } = await openStore(VERSION_1_QUEUE);

  expect(store.getState()).toEqual(JSON.parse(VERSION_1_QUEUE));
});

it.each([
  ['truncated', '{"version":1,"actions":[{"type":"cre'],
  ['from a later release', '{"version":2,"entries":[]}'],
])('keeps the text of a queue that is %s through later writes', async (_, storedQueue) => {
  const { items, store } = await openStore(storedQueue);

  await store.updateState(() => ({ actions: [] }));

  expect(items.get('users/alex/unreadableQueues')).toBe(`${storedQueue}\n`);
});

it('keeps one copy of an unreadable queue that is opened twice', async () => {
  const { items, getUserItem } = await openStore('first');

  await openQueueStore(getUserItem);

  expect(items.get('users/alex/unreadableQueues')).toBe('first\n');
});

it('keeps an earlier unreadable queue when it finds another', async () => {
  const { items, getUserItem } = await openStore('first');
  items.set('users/alex/queue', 'second');

  await openQueueStore(getUserItem);

  expect(items.get('users/alex/unreadableQueues')).toBe('first\nsecond\n');
});
