import type { PurchaseRequest } from '../../types/api.generated';
import type { Tone } from './colors';
import type { IconName } from './icons';

/** `sending` replaces the server's status while a request has a queued action. */
export type DisplayStatus = PurchaseRequest['status'] | 'sending';

export interface StatusAppearance {
  tone: Tone;
  icon: IconName;
}

/** A partner's "no" is neutral: the error tone is never used for an answer. */
export const statusAppearances: Record<DisplayStatus, StatusAppearance> = {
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

/** An event that leads to a status looks like that status. */
export const eventAppearances = {
  ...statusAppearances,
  created: { tone: 'pending', icon: 'add' },
  compromise_rejected: { tone: 'neutral', icon: 'arrow-undo' },
  resumed: { tone: 'paused', icon: 'play' },
  bought: { tone: 'approved', icon: 'bag-check' },
  commented: { tone: 'neutral', icon: 'chatbubble' },
  reminded: { tone: 'pending', icon: 'notifications' },
} satisfies Record<string, StatusAppearance>;
