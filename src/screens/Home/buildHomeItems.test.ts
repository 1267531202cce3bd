import { ALEX } from '../../../test/factories/accounts';
import {
  buildCompromiseRequest,
  buildOwnRequest,
  buildPausedRequest,
  buildRequests,
} from '../../../test/factories/requests';
import { buildRuleChange } from '../../../test/factories/rules';
import { addSendingState } from '../../libs/queue/displayedRequest';
import type { PurchaseRequest } from '../../types/api.generated';
import { buildHomeItems } from './buildHomeItems';

function buildRequestItems(requests: PurchaseRequest[]) {
  const displayedRequests = requests.map(request => addSendingState(request, []));
  return buildHomeItems(displayedRequests, [], ALEX.id);
}

it('counts the requests that need an answer', () => {
  const [header] = buildRequestItems(buildRequests(2));

  expect(header).toEqual({ type: 'header', id: 'needsAnswer', count: 2 });
});

it('lists the partner’s paused request under Waiting', () => {
  const items = buildRequestItems([buildPausedRequest()]);

  expect(items.map(item => item.id)).toEqual(['waiting', 'request-1']);
});

it('counts under Waiting only the compromises that the viewer can accept', () => {
  const [header] = buildRequestItems([
    buildCompromiseRequest(),
    buildOwnRequest({ id: 'request-2' }),
  ]);

  expect(header).toEqual({ type: 'header', id: 'waiting', count: 1 });
});

it('counts only the rule changes that the partner proposed', () => {
  const ownChange = buildRuleChange({ id: 'rule-change-2', proposerId: ALEX.id });

  const [header] = buildHomeItems([], [buildRuleChange(), ownChange], ALEX.id);

  expect(header).toEqual({ type: 'header', id: 'ruleChanges', count: 1 });
});
