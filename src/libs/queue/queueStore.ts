import { z } from 'zod';

import { openPersistedStore, type PersistedStore } from '../storage/persistedStore';
import type { GetUserItem } from '../storage/userData';

// These schemas are a storage format: a queue written by any earlier release must still parse.
// They are independent of the API types, so that an API change fails the type check in
// sendAction.ts instead of changing the format.

const newRequestSchema = z.object({
  title: z.string(),
  amountMinor: z.number(),
  categoryId: z.string(),
  link: z.string().nullable(),
  reason: z.string().nullable(),
  manual: z.boolean(),
});

const transitionSchema = z.object({
  version: z.number(),
  action: z.enum([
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
  note: z.string().nullish(),
  compromiseAmountMinor: z.number().nullish(),
  durationHours: z.literal([1, 24, 72]).optional(),
});

const baseActionSchema = z.object({
  /** The idempotency key of a transition or a comment. That of a new request is `requestId`. */
  id: z.string(),
  coupleId: z.string(),
  requestId: z.string(),
  requestTitle: z.string(),
  queuedAt: z.string(),
});

const queuedActionSchema = z.discriminatedUnion('type', [
  baseActionSchema.extend({
    type: z.literal('create'),
    body: newRequestSchema,
    photoPath: z.string().nullable(),
  }),
  baseActionSchema.extend({ type: z.literal('transition'), body: transitionSchema }),
  baseActionSchema.extend({ type: z.literal('comment'), body: z.object({ note: z.string() }) }),
  baseActionSchema.extend({ type: z.literal('photo'), photoPath: z.string() }),
]);

const droppedActionSchema = z.object({ action: queuedActionSchema, failureCode: z.string() });

const queueSchema = z.object({
  version: z.literal(1),
  /** Oldest first. */
  actions: z.array(queuedActionSchema),
  /** Actions that the server refused, kept until the user dismisses their notice. */
  droppedActions: z.array(droppedActionSchema),
});

export type NewRequest = z.infer<typeof newRequestSchema>;
export type Transition = z.infer<typeof transitionSchema>;
export type BaseAction = z.infer<typeof baseActionSchema>;
export type QueuedAction = z.infer<typeof queuedActionSchema>;
export type CreateAction = Extract<QueuedAction, { type: 'create' }>;
export type QueueStore = PersistedStore<z.infer<typeof queueSchema>>;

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
