import type { IconName } from '../../../libs/theme/icons';
import type { RequestAction } from '../../../types/api.generated';

/** The server's transitions, and the actions that the app adds to them. */
export type DetailAction = RequestAction | 'save_as_rule' | 'ask_again' | 'stop_sending';

export const actionIcons: Record<DetailAction, IconName> = {
  approve: 'checkmark',
  decline: 'close',
  approve_with_conditions: 'checkmark-done',
  propose_compromise: 'swap-horizontal',
  accept_compromise: 'checkmark',
  reject_compromise: 'arrow-undo',
  pause: 'pause',
  resume: 'play',
  withdraw: 'remove-circle-outline',
  mark_bought: 'bag-check-outline',
  save_as_rule: 'bookmark-outline',
  ask_again: 'refresh',
  stop_sending: 'stop-circle-outline',
};
