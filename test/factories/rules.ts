import type {
  Agreement,
  BuiltinCategoryKey,
  Category,
  RuleChange,
  Rules,
} from '../../src/types/api.generated';
import { COUPLE_ID, CREATED_AT, SAM } from './accounts';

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

const agreement = buildAgreement();

const fieldsByKind: Record<RuleChange['kind'], Partial<RuleChange>> = {
  limit: {},
  always_ask: {
    payload: { categoryId: 'travel', alwaysAsk: true },
    targetId: 'travel',
    label: 'Travel',
    oldValue: false,
    newValue: true,
  },
  agreement_add: {
    payload: { text: 'Gifts stay a surprise.' },
    label: 'Gifts stay a surprise.',
    oldValue: null,
    newValue: 'Gifts stay a surprise.',
  },
  agreement_remove: {
    payload: { agreementId: agreement.id },
    targetId: agreement.id,
    label: agreement.text,
    oldValue: agreement.text,
    newValue: null,
  },
  category_add: { payload: { name: 'Pets' }, label: 'Pets', oldValue: null, newValue: 'Pets' },
  category_archive: {
    payload: { categoryId: 'travel' },
    targetId: 'travel',
    label: 'Travel',
    oldValue: 'Travel',
    newValue: null,
  },
};

/** Sam's pending proposal, with the fields that the server sets for `kind`. */
export function buildRuleChangeOfKind(
  kind: RuleChange['kind'],
  overrides: Partial<RuleChange> = {},
): RuleChange {
  return buildRuleChange({ kind, ...fieldsByKind[kind], ...overrides } as Partial<RuleChange>);
}
