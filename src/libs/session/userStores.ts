import { z } from 'zod';

import { openQueueStore, type QueueStore } from '../queue/queueStore';
import { openPersistedStore, type PersistedStore } from '../storage/persistedStore';
import type { GetUserItem } from '../storage/userData';

const appLockSchema = z.object({ version: z.literal(1), isEnabled: z.boolean() });

const requestDraftSchema = z.object({
  title: z.string(),
  amount: z.string(),
  categoryId: z.string(),
  reason: z.string(),
  link: z.string(),
  manual: z.boolean(),
  photoPath: z.string().nullable(),
});

const storedDraftSchema = z.object({ version: z.literal(1), draft: requestDraftSchema.nullable() });

const readNotificationsSchema = z.object({ version: z.literal(1), ids: z.array(z.string()) });

/** The New Request form as typed, valid or not. */
export type RequestDraft = z.infer<typeof requestDraftSchema>;

/** What the device stores for one user, besides the query cache. */
export interface UserStores {
  appLock: PersistedStore<z.infer<typeof appLockSchema>>;
  draft: PersistedStore<z.infer<typeof storedDraftSchema>>;
  queue: QueueStore;
  readNotifications: PersistedStore<z.infer<typeof readNotificationsSchema>>;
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
