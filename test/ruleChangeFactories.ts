import type { RuleChange } from '../src/types/api.generated';
import { buildAgreement, buildRuleChange } from './factories';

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
