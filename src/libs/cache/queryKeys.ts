import type { RequestStatus } from '../../types/api.generated';

export interface HistoryFilters {
  status?: RequestStatus[];
  categoryId?: string;
  /** ISO 8601, inclusive. */
  closedFrom?: string;
  /** ISO 8601, exclusive. */
  closedBefore?: string;
  search?: string;
}

/**
 * Queries under `live` hold what a partner or another device can change. They are persisted for
 * offline reading, and refreshed when the socket connects.
 */
export const queryKeys = {
  live: ['live'],
  me: ['live', 'me'],
  notifications: ['live', 'notifications'],
  allRules: ['live', 'rules'],
  rules: (coupleId: string) => ['live', 'rules', coupleId],
  ruleChange: (ruleChangeId: string) => ['live', 'ruleChange', ruleChangeId],
  request: (requestId: string) => ['live', 'request', requestId],
  requestLists: ['live', 'requestLists'],
  allOpenRequests: ['live', 'requestLists', 'open'],
  openRequests: (coupleId: string) => ['live', 'requestLists', 'open', coupleId],
  allHistories: ['live', 'requestLists', 'history'],
  history: (coupleId: string, filters: HistoryFilters) => [
    'live',
    'requestLists',
    'history',
    coupleId,
    filters,
  ],

  currencies: ['currencies'],
  fileUri: (path: string | null) => ['fileUri', path],
  photo: (requestId: string, size: string) => ['photo', requestId, size],
  pushPermission: ['pushPermission'],
  pushRegistration: ['pushRegistration'],
  unlockMethod: ['unlockMethod'],
} as const;
