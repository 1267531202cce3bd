import type {
  Couple,
  Me,
  Notification,
  PurchaseRequestDetail,
  RuleChange,
  Rules,
} from '../../src/types/api.generated';
import { buildCouple, buildMe, buildPairingCouple } from '../factories/accounts';
import { buildRuleChange, buildRules } from '../factories/rules';
import { createFakeApi, type ApiCall } from './fakeApi';
import { createRequestHandlers, findById, saveById } from './requestHandlers';

/** What the fake server knows. A test may replace a field at any time. */
export interface ServerData {
  me: Me;
  rules: Rules;
  /** Decided rule changes. The pending ones are in `rules`. */
  ruleChanges: RuleChange[];
  /** Open and closed, in the order of the lists. */
  requests: PurchaseRequestDetail[];
  notifications: Notification[];
}

const CURRENCIES = [
  { code: 'EUR', name: 'Euro' },
  { code: 'JPY', name: 'Japanese Yen' },
  { code: 'USD', name: 'US Dollar' },
];

/** Answers every route from `data`, and accepts every write. It has none of the server's rules. */
export function createFakeServer(initialData: Partial<ServerData>) {
  const data: ServerData = {
    me: buildMe(),
    rules: buildRules(),
    ruleChanges: [],
    requests: [],
    notifications: [],
    ...initialData,
  };
  const api = createFakeApi({
    ...createAccountHandlers(data),
    ...createCoupleHandlers(data),
    ...createRuleHandlers(data),
    ...createRequestHandlers(data),
    ...createNotificationHandlers(data),
  });
  return { api, data };
}

function createAccountHandlers(data: ServerData) {
  return {
    'POST /auth/code': () => null,
    'POST /auth/verify': () => ({ token: `token-${data.me.user.id}`, user: data.me.user }),
    'DELETE /auth/session': () => null,
    'GET /me': () => data.me,
    'PATCH /me': ({ body }: ApiCall) => {
      data.me = { ...data.me, user: { ...data.me.user, ...body } };
      return data.me;
    },
    'PUT /me/push-token': () => null,
    'DELETE /me': () => null,
  };
}

function createCoupleHandlers(data: ServerData) {
  function saveCouple(couple: Couple) {
    data.me = { ...data.me, couple };
    return couple;
  }

  return {
    'GET /currencies': () => ({ items: CURRENCIES }),
    'POST /couples': () => saveCouple(buildPairingCouple()),
    'POST /couples/join': () => saveCouple(buildCouple()),
    'POST /couples/invite': () => saveCouple(buildPairingCouple()).invite,
    'POST /couples/leave': () => {
      const dissolvedAt = new Date().toISOString();
      const pastCouple = buildCouple({ ...data.me.couple, status: 'dissolved', dissolvedAt });
      data.me = { ...data.me, couple: null, pastCouples: [pastCouple] };
    },
    'GET /couples/:id/export': () => new ArrayBuffer(8),
  };
}

function createRuleHandlers(data: ServerData) {
  const getRuleChanges = () => [...data.rules.pendingChanges, ...data.ruleChanges];

  function saveRuleChange(ruleChange: RuleChange) {
    const ruleChanges = saveById(getRuleChanges(), ruleChange);
    const pendingChanges = ruleChanges.filter(({ status }) => status === 'pending');
    data.rules = { ...data.rules, pendingChanges };
    data.ruleChanges = ruleChanges.filter(({ status }) => status !== 'pending');
    return ruleChange;
  }

  function createDecisionHandler(status: RuleChange['status']) {
    return ({ id }: ApiCall) =>
      saveRuleChange({
        ...findById(getRuleChanges(), id),
        status,
        decidedAt: new Date().toISOString(),
      });
  }

  return {
    'GET /rules': () => data.rules,
    'GET /rule-changes/:id': ({ id }: ApiCall) => findById(getRuleChanges(), id),
    'POST /rule-changes': ({ body }: ApiCall) =>
      saveRuleChange(
        buildRuleChange({ id: 'new-rule-change', proposerId: data.me.user.id, ...body }),
      ),
    'POST /rule-changes/:id/confirm': createDecisionHandler('confirmed'),
    'POST /rule-changes/:id/decline': createDecisionHandler('declined'),
    'POST /rule-changes/:id/withdraw': createDecisionHandler('withdrawn'),
  };
}

function createNotificationHandlers(data: ServerData) {
  return {
    'GET /notifications': () => ({ items: data.notifications }),
    'POST /notifications/delivered': () => null,
    'POST /notifications/read': ({ body }: ApiCall) => {
      const readIds = body.ids as string[];
      data.notifications = data.notifications.filter(({ id }) => !readIds.includes(id));
    },
  };
}
