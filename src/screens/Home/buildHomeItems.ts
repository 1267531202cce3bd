import type { DisplayedRequest } from '../../libs/queue/displayedRequest';
import { needsAnswer } from '../../libs/utils/needsAnswer';
import type { RuleChange } from '../../types/api.generated';

type SectionName = 'needsAnswer' | 'waiting' | 'ruleChanges';

export type HomeItem =
  | { type: 'header'; id: SectionName; count: number }
  | { type: 'answerCard'; id: string; request: DisplayedRequest }
  | { type: 'waitingRow'; id: string; request: DisplayedRequest }
  | { type: 'ruleChange'; id: string; ruleChange: RuleChange };

/** Lists every open request and pending rule change exactly once, under its section's header. */
export function buildHomeItems(
  requests: DisplayedRequest[],
  ruleChanges: RuleChange[],
  viewerId: string,
): HomeItem[] {
  const answerable = requests.filter(request => request.availableActions.includes('approve'));
  const waiting = requests.filter(request => !answerable.includes(request));
  const partnerChanges = ruleChanges.filter(ruleChange => ruleChange.proposerId !== viewerId);
  return [
    ...buildSection(
      'needsAnswer',
      answerable.length,
      answerable.map(request => ({ type: 'answerCard', id: request.id, request })),
    ),
    ...buildSection(
      'waiting',
      waiting.filter(needsAnswer).length,
      waiting.map(request => ({ type: 'waitingRow', id: request.id, request })),
    ),
    ...buildSection(
      'ruleChanges',
      partnerChanges.length,
      ruleChanges.map(ruleChange => ({ type: 'ruleChange', id: ruleChange.id, ruleChange })),
    ),
  ];
}

/** `count` is the number of `items` that wait for the viewer. */
function buildSection(id: SectionName, count: number, items: HomeItem[]): HomeItem[] {
  return items.length === 0 ? [] : [{ type: 'header', id, count }, ...items];
}
