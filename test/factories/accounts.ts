import type { Couple, Me, Member, User } from '../../src/types/api.generated';

/** The signed-in user. */
export const ALEX: Member = { id: 'alex', displayName: 'Alex', deleted: false };

/** The partner. */
export const SAM: Member = { id: 'sam', displayName: 'Sam', deleted: false };

export const COUPLE_ID = 'couple-1';

export const CREATED_AT = '2026-03-10T12:00:00Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: ALEX.id,
    email: 'alex@example.com',
    displayName: ALEX.displayName,
    coupleId: COUPLE_ID,
    notificationsEnabled: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCouple(overrides: Partial<Couple> = {}): Couple {
  const members = overrides.members ?? [ALEX, SAM];
  return {
    id: COUPLE_ID,
    status: 'active',
    currency: 'USD',
    currencyName: 'US Dollar',
    currencyExponent: 2,
    approvalLimitMinor: 5000,
    memberIds: members.map(member => member.id),
    members,
    invite: null,
    createdAt: CREATED_AT,
    dissolvedAt: null,
    ...overrides,
  };
}

/** A couple that waits for its second member. */
export function buildPairingCouple(overrides: Partial<Couple> = {}): Couple {
  const expiresAt = new Date(Date.now() + 48 * 3_600_000).toISOString();
  return buildCouple({
    status: 'pairing',
    approvalLimitMinor: 0,
    members: [ALEX],
    invite: { code: 'K7M4QX', expiresAt },
    ...overrides,
  });
}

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

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    user: buildUser(),
    couple: buildCouple(),
    pastCouples: [],
    notificationDeliveryFailed: false,
    ...overrides,
  };
}

/** An account without a couple or a display name. */
export function buildUnpairedMe(overrides: Partial<Me> = {}): Me {
  const user = buildUser({ coupleId: null, displayName: null });
  return buildMe({ user, couple: null, ...overrides });
}
