import type { PurchaseRequest } from '../../types/api.generated';
import type { Tone } from './colors';
import type { IconName } from './icons';

/** `sending` replaces the server's status while a request has a queued action. */
export type DisplayStatus = PurchaseRequest['status'] | 'sending';

/** A partner's "no" is neutral: the error tone is never used for an answer. */
export const statusAppearances: Record<DisplayStatus, { tone: Tone; icon: IconName }> = {
  sending: { tone: 'neutral', icon: 'cloud-upload' },
  pending: { tone: 'pending', icon: 'hourglass' },
  compromise_proposed: { tone: 'compromise', icon: 'swap-horizontal' },
  paused: { tone: 'paused', icon: 'pause' },
  auto_approved: { tone: 'approved', icon: 'flash' },
  approved: { tone: 'approved', icon: 'checkmark' },
  approved_with_conditions: { tone: 'approved', icon: 'checkmark-done' },
  compromise_accepted: { tone: 'approved', icon: 'swap-horizontal' },
  declined: { tone: 'neutral', icon: 'close' },
  withdrawn: { tone: 'neutral', icon: 'remove' },
};
