export const NEW_REQUEST_LINK = 'twoyes://requests/new';

export function buildRequestLink(request: { id: string }): string {
  return `twoyes://requests/${request.id}`;
}

export function buildRuleChangeLink(ruleChange: { id: string }): string {
  return `twoyes://rule-changes/${ruleChange.id}`;
}
