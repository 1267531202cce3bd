import { noop } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { translateFailureCode } from '../hooks/useErrorMessage';
import { useSession } from '../hooks/useSession';
import type { QueuedAction } from './queueStore';

interface DroppedActionNotice {
  action: QueuedAction;
  /** Names the action and its request. */
  title: string;
  /** Names the cause. */
  message: string;
  /** What the user typed besides the request's title, or null. */
  typedText: string | null;
  dismiss(): void;
}

/** Returns a notice for each action that the server refused, or for those of one request. */
export function useDroppedActions(requestId?: string): DroppedActionNotice[] {
  const { t } = useTranslation('errors');
  const { queue, stores } = useSession();
  const droppedActions = useStore(stores.queue, state => state.droppedActions);

  return droppedActions
    .filter(({ action }) => requestId === undefined || action.requestId === requestId)
    .map(({ action, failureCode }) => ({
      action,
      title: t(`dropped.${action.type}`, { title: action.requestTitle }),
      message: translateFailureCode(t, failureCode),
      typedText: getTypedText(action) || null,
      dismiss: () => queue.dismissDroppedAction(action.id).catch(noop),
    }));
}

function getTypedText(action: QueuedAction): string {
  switch (action.type) {
    case 'create':
      return [action.body.reason, action.body.link].filter(Boolean).join('\n');
    case 'transition':
    case 'comment':
      return action.body.note ?? '';
    case 'photo':
      return '';
  }
}
