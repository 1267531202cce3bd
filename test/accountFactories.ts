import type { Couple, Me } from '../src/types/api.generated';
import { ALEX, buildCouple, buildMe, buildUser } from './factories';

/** Alex's dissolved couple with Robin, which lasted from November 2025 to January 2026. */
export function buildPastCouple(overrides: Partial<Couple> = {}): Couple {
  return buildCouple({
    id: 'past-couple',
    status: 'dissolved',
    members: [ALEX, { id: 'robin', displayName: 'Robin', deleted: false }],
    createdAt: '2025-11-10T12:00:00Z',
    dissolvedAt: '2026-01-20T12:00:00Z',
    ...overrides,
  });
}

/** An account without a couple or a display name. */
export function buildUnpairedMe(overrides: Partial<Me> = {}): Me {
  const user = buildUser({ coupleId: null, displayName: null });
  return buildMe({ user, couple: null, ...overrides });
}
