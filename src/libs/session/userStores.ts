import * as v from 'valibot';

import { openQueueStore, type QueueStore } from '../queue/queueStore';
import { openPersistedStore, type PersistedStore } from '../storage/persistedStore';
import type { GetUserItem } from '../storage/userData';

const appLockSchema = v.object({ version: v.literal(1), isEnabled: v.boolean() });

const requestDraftSchema = v.object({
  title: v.string(),
  amount: v.string(),
  categoryId: v.string(),
  reason: v.string(),
  link: v.string(),
  manual: v.boolean(),
  photoPath: v.nullable(v.string()),
});

const storedDraftSchema = v.object({
  version: v.literal(1),
  draft: v.nullable(requestDraftSchema),
});

const readNotificationsSchema = v.object({ version: v.literal(1), ids: v.array(v.string()) });

/** The New Request form as typed, valid or not. */
export type RequestDraft = v.InferOutput<typeof requestDraftSchema>;

/** What the device stores for one user, besides the query cache. */
export interface UserStores {
  appLock: PersistedStore<v.InferOutput<typeof appLockSchema>>;
  draft: PersistedStore<v.InferOutput<typeof storedDraftSchema>>;
  queue: QueueStore;
  readNotifications: PersistedStore<v.InferOutput<typeof readNotificationsSchema>>;
}

export async function openUserStores(getUserItem: GetUserItem): Promise<UserStores> {
  return {
    appLock: await openPersistedStore({
      item: getUserItem('appLock'),
      schema: appLockSchema,
      defaultState: { version: 1, isEnabled: false },
    }),
    draft: await openPersistedStore({
      item: getUserItem('draft'),
      schema: storedDraftSchema,
      defaultState: { version: 1, draft: null },
    }),
    queue: await openQueueStore(getUserItem),
    readNotifications: await openPersistedStore({
      item: getUserItem('readNotifications'),
      schema: readNotificationsSchema,
      defaultState: { version: 1, ids: [] },
    }),
  };
}
