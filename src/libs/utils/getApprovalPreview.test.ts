import { getApprovalPreview } from './getApprovalPreview';

const withinRules = {
  amountMinor: 3000,
  approvalLimitMinor: 5000,
  alwaysAsk: false,
  manual: false,
};

it.each([
  [{}, 'auto_approved'],
  [{ amountMinor: 5000 }, 'auto_approved'],
  [{ amountMinor: 5001 }, 'over_limit'],
  [{ approvalLimitMinor: 0 }, 'no_limit'],
  [{ alwaysAsk: true }, 'always_ask'],
  [{ manual: true }, 'manual'],
  [{ alwaysAsk: true, amountMinor: 5001 }, 'always_ask'],
  [{ manual: true, amountMinor: 5001 }, 'over_limit'],
])('previews %j as %s', (overrides, expected) => {
  expect(getApprovalPreview({ ...withinRules, ...overrides })).toBe(expected);
});
