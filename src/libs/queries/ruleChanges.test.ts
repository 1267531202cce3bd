import { act } from '@testing-library/react-native';

import { buildRuleChange, buildRules } from '../../../test/factories/rules';
import { renderAppHook } from '../../../test/renderAppHook';
import { useDecideRuleChange, useProposeRuleChange, useRuleChange } from './ruleChanges';
import { useRules } from './rules';

/** `GET /rules` stops responding, so a test sees only what the write puts in the cache. */
async function renderPendingChange() {
  const app = await renderAppHook(
    () => ({
      decision: useDecideRuleChange('rule-change-1'),
      pendingChanges: useRules().data?.pendingChanges,
      proposal: useProposeRuleChange(),
      ruleChange: useRuleChange('rule-change-1').data,
    }),
    { rules: buildRules({ pendingChanges: [buildRuleChange({ kind: 'limit' })] }) },
  );
  app.api.holdResponses('GET /rules');
  return app;
}

it('replaces the pending change of the same rule with a proposal', async () => {
  const { result } = await renderPendingChange();

  await act(async () =>
    result.current.proposal.mutate({ kind: 'limit', payload: { approvalLimitMinor: 9000 } }),
  );

  expect(result.current.pendingChanges).toMatchObject([{ payload: { approvalLimitMinor: 9000 } }]);
});

it('keeps the pending change of another rule after a proposal', async () => {
  const { result } = await renderPendingChange();

  await act(async () =>
    result.current.proposal.mutate({ kind: 'category_add', payload: { name: 'Garden' } }),
  );

  expect(result.current.pendingChanges).toMatchObject([
    { kind: 'category_add' },
    { kind: 'limit' },
  ]);
});

it.each([
  ['confirm', 'confirmed'],
  ['decline', 'declined'],
  ['withdraw', 'withdrawn'],
] as const)('closes a change after the decision %s', async (decision, status) => {
  const { result } = await renderPendingChange();

  await act(async () => result.current.decision.mutate(decision));

  expect(result.current).toMatchObject({ ruleChange: { status }, pendingChanges: [] });
});

it('reloads a change that was replaced before its confirmation', async () => {
  const { api, result } = await renderPendingChange();
  api.failRoute('POST /rule-changes/:id/confirm', 'rule_change_not_pending');
  api.handleRoute('GET /rule-changes/:id', () => buildRuleChange({ status: 'superseded' }));

  await act(async () => result.current.decision.mutate('confirm'));

  expect(result.current.ruleChange?.status).toBe('superseded');
});

it('refuses a decision without a connection', async () => {
  const { device, result } = await renderPendingChange();
  await device.setOnline(false);

  await act(async () => result.current.decision.mutate('confirm'));

  expect(result.current.decision.error).toMatchObject({ code: 'offline' });
});
