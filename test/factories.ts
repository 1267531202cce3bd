import type { CreateRequestInput } from '../src/libs/queries/requestActions';
import type { RequestDraft } from '../src/libs/session/userStores';
import type {
  Agreement,
  BuiltinCategoryKey,
  Category,
  Couple,
  Me,
  Member,
  Notification,
  PurchaseRequestDetail,
  PushMessage,
  RequestEvent,
  RuleChange,
  Rules,
  User,
} from '../src/types/api.generated';

/** The signed-in user. */
export const ALEX: Member = { id: 'alex', displayName: 'Alex', deleted: false };
/** The partner. */
export const SAM: Member = { id: 'sam', displayName: 'Sam', deleted: false };

const COUPLE_ID = 'couple-1';
const CREATED_AT = '2026-03-10T12:00:00Z';

const CATEGORY_NAMES: Record<BuiltinCategoryKey, string> = {
  groceries: 'Groceries',
  eating_out: 'Eating out',
  home: 'Home',
  electronics: 'Electronics',
  clothing: 'Clothing',
  health: 'Health',
  hobbies: 'Hobbies',
  travel: 'Travel',
  gifts: 'Gifts',
  other: 'Other',
};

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

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    user: buildUser(),
    couple: buildCouple(),
    pastCouples: [],
    notificationDeliveryFailed: false,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: 'garden',
    name: 'Garden',
    builtinKey: null,
    alwaysAsk: false,
    archived: false,
    ...overrides,
  };
}

export function buildAgreement(overrides: Partial<Agreement> = {}): Agreement {
  return {
    id: 'agreement-1',
    text: 'We sleep on anything for the flat.',
    sourceRequestId: null,
    sourceRequestTitle: null,
    active: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** The id of each built-in category is its key, such as `groceries`. */
export function buildRules(overrides: Partial<Rules> = {}): Rules {
  const categories = Object.entries(CATEGORY_NAMES).map(([key, name]) =>
    buildCategory({ id: key, name, builtinKey: key as BuiltinCategoryKey }),
  );
  return { approvalLimitMinor: 5000, categories, agreements: [], pendingChanges: [], ...overrides };
}

/** Sam's pending proposal to raise the limit from $50.00 to $80.00. */
export function buildRuleChange(overrides: Partial<RuleChange> = {}): RuleChange {
  return {
    id: 'rule-change-1',
    coupleId: COUPLE_ID,
    proposerId: SAM.id,
    kind: 'limit',
    payload: { approvalLimitMinor: 8000 },
    status: 'pending',
    targetId: null,
    label: null,
    oldValue: 5000,
    newValue: 8000,
    createdAt: CREATED_AT,
    decidedAt: null,
    ...overrides,
  } as RuleChange;
}

export function buildEvent(overrides: Partial<RequestEvent> = {}): RequestEvent {
  return {
    id: `event-${overrides.type ?? 'created'}`,
    requestId: 'request-1',
    actorId: SAM.id,
    type: 'created',
    note: null,
    answer: null,
    compromiseAmountMinor: null,
    durationHours: null,
    at: CREATED_AT,
    ...overrides,
  };
}

/** Sam's pending request, which Alex may answer. */
export function buildRequest(
  overrides: Partial<PurchaseRequestDetail> = {},
): PurchaseRequestDetail {
  return {
    id: 'request-1',
    coupleId: COUPLE_ID,
    requesterId: SAM.id,
    title: 'Wireless headphones',
    amountMinor: 24900,
    link: null,
    reason: null,
    categoryId: 'electronics',
    categoryName: 'Electronics',
    categoryKey: 'electronics',
    manual: false,
    status: 'pending',
    askReason: 'over_limit',
    approvalLimitMinor: 5000,
    pausedFromStatus: null,
    pauseUntil: null,
    conditions: null,
    compromiseNote: null,
    compromiseAmountMinor: null,
    bought: false,
    hasPhoto: false,
    availableActions: [
      'approve',
      'decline',
      'approve_with_conditions',
      'propose_compromise',
      'pause',
    ],
    canComment: true,
    reminderAvailableAt: null,
    events: [buildEvent({ actorId: overrides.requesterId ?? SAM.id })],
    closedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    version: 1,
    ...overrides,
  };
}

/** Alex's pending request. */
export function buildOwnRequest(
  overrides: Partial<PurchaseRequestDetail> = {},
): PurchaseRequestDetail {
  return buildRequest({
    requesterId: ALEX.id,
    availableActions: ['pause', 'withdraw'],
    ...overrides,
  });
}

/** Sam's approved request. */
export function buildClosedRequest(
  overrides: Partial<PurchaseRequestDetail> = {},
): PurchaseRequestDetail {
  return buildRequest({
    status: 'approved',
    availableActions: [],
    canComment: false,
    closedAt: '2026-03-11T12:00:00Z',
    version: 2,
    ...overrides,
  });
}

export function buildPushMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    id: 'notification-1',
    type: 'request_approved',
    requestId: 'request-1',
    ruleChangeId: null,
    actorName: SAM.displayName,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    ...buildPushMessage(),
    coupleId: COUPLE_ID,
    requestTitle: 'Wireless headphones',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildNewRequest(overrides: Partial<CreateRequestInput> = {}): CreateRequestInput {
  return {
    title: 'Rain jacket',
    amountMinor: 8900,
    categoryId: 'clothing',
    link: null,
    reason: null,
    manual: false,
    photoPath: null,
    ...overrides,
  };
}

export function buildDraft(overrides: Partial<RequestDraft> = {}): RequestDraft {
  return {
    title: 'Rain ja',
    amount: '89,',
    categoryId: 'clothing',
    link: '',
    reason: '',
    manual: false,
    photoPath: null,
    ...overrides,
  };
}

/** Builds `count` requests with the ids `request-1`, `request-2` and so on. */
export function buildRequests(count: number, buildItem = buildRequest): PurchaseRequestDetail[] {
  return Array.from({ length: count }, (_, index) => buildItem({ id: `request-${index + 1}` }));
}
