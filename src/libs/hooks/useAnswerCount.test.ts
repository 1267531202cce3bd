import { buildOwnRequest, buildRequest } from '../../../test/factories/requests';
import { buildRuleChange, buildRules } from '../../../test/factories/rules';
import { renderAppHook } from '../../../test/renderAppHook';
import { useAnswerCount } from './useAnswerCount';

it.each([
  ['the partner’s pending request', 1, buildRequest()],
  ['the viewer’s pending request', 0, buildOwnRequest()],
  ['a compromise to accept', 1, buildOwnRequest({ availableActions: ['accept_compromise'] })],
  ['a paused request', 0, buildRequest({ availableActions: ['resume'] })],
])('counts %s as %i', async (_, expectedCount, request) => {
  const { result } = await renderAppHook(useAnswerCount, { requests: [request] });

  expect(result.current).toBe(expectedCount);
});

it.each([
  ['sam', 1],
  ['alex', 0],
])('counts a rule change proposed by %s as %i', async (proposerId, expectedCount) => {
  const rules = buildRules({ pendingChanges: [buildRuleChange({ proposerId })] });

  const { result } = await renderAppHook(useAnswerCount, { rules });

  expect(result.current).toBe(expectedCount);
});
