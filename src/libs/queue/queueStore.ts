import * as v from 'valibot';

import { openPersistedStore, type PersistedStore } from '../storage/persistedStore';
import type { GetUserItem } from '../storage/userData';

// These schemas are a storage format: a queue written by any earlier release must still parse.
// They are independent of the API types, so that an API change fails the type check in
// sendAction.ts instead of changing the format.

const newRequestSchema = v.object({
  title: v.string(),
  amountMinor: v.number(),
  categoryId: v.string(),
  link: v.nullable(v.string()),
  reason: v.nullable(v.string()),
  manual: v.boolean(),
});

const transitionSchema = v.object({
  version: v.number(),
  action: v.picklist([
    'approve',
    'decline',
    'approve_with_conditions',
    'propose_compromise',
    'accept_compromise',
    'reject_compromise',
    'pause',
    'resume',
    'withdraw',
    'mark_bought',
  ]),
  note: v.nullish(v.string()),
  compromiseAmountMinor: v.nullish(v.number()),
  durationHours: v.optional(v.picklist([1, 24, 72])),
});

const baseActionSchema = v.object({
  /** The idempotency key of a transition or a comment. That of a new request is `requestId`. */
  id: v.string(),
  coupleId: v.string(),
  requestId: v.string(),
  requestTitle: v.string(),
  queuedAt: v.string(),
});

const queuedActionSchema = v.variant('type', [
  v.object({
    ...baseActionSchema.entries,
    type: v.literal('create'),
    body: newRequestSchema,
    photoPath: v.nullable(v.string()),
  }),
  v.object({ ...baseActionSchema.entries, type: v.literal('transition'), body: transitionSchema }),
  v.object({
    ...baseActionSchema.entries,
    type: v.literal('comment'),
    body: v.object({ note: v.string() }),
  }),
  v.object({ ...baseActionSchema.entries, type: v.literal('photo'), photoPath: v.string() }),
]);

const droppedActionSchema = v.object({ action: queuedActionSchema, failureCode: v.string() });

const queueSchema = v.object({
  version: v.literal(1),
  /** Oldest first. */
  actions: v.array(queuedActionSchema),
  /** Actions that the server refused, kept until the user dismisses their notice. */
  droppedActions: v.array(droppedActionSchema),
});

export type NewRequest = v.InferOutput<typeof newRequestSchema>;
export type Transition = v.InferOutput<typeof transitionSchema>;
export type BaseAction = v.InferOutput<typeof baseActionSchema>;
export type QueuedAction = v.InferOutput<typeof queuedActionSchema>;
export type CreateAction = Extract<QueuedAction, { type: 'create' }>;
export type QueueStore = PersistedStore<v.InferOutput<typeof queueSchema>>;

export function openQueueStore(getUserItem: GetUserItem): Promise<QueueStore> {
  return openPersistedStore({
    item: getUserItem('queue'),
    schema: queueSchema,
    defaultState: { version: 1, actions: [], droppedActions: [] },
    // The queue is the only copy of what the user typed, so unreadable text is kept, one per line.
    async onUnreadable(storedText) {
      const backup = getUserItem('unreadableQueues');
      const backupText = (await backup.readText()) ?? '';
      if (!backupText.includes(storedText)) {
        await backup.writeText(`${backupText}${storedText}\n`);
      }
    },
  });
}

export function getPhotoPath(action: QueuedAction): string | null {
  return 'photoPath' in action ? action.photoPath : null;
}
