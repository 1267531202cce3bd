import openApi from '../../../server/openapi.json';
import { MAX_AMOUNT_MINOR, maxLengths } from './fieldLimits';

const { schemas } = openApi.components;

it.each([
  ['agreement', 'AgreementAddPayload', 'text'],
  ['categoryName', 'CategoryAddPayload', 'name'],
  ['displayName', 'CreateCoupleBody', 'displayName'],
  ['displayName', 'JoinCoupleBody', 'displayName'],
  ['displayName', 'UpdateMeBody', 'displayName.anyOf.0'],
  ['link', 'CreateRequestBody', 'link.anyOf.0'],
  ['note', 'CommentBody', 'note'],
  ['note', 'TransitionBody', 'note.anyOf.0'],
  ['reason', 'CreateRequestBody', 'reason.anyOf.0'],
  ['title', 'CreateRequestBody', 'title'],
  ['title', 'RequestListQuery', 'search'],
] as const)('has the maximum %s length of the schema %s', (field, schema, property) => {
  expect(schemas[schema].properties).toHaveProperty(`${property}.maxLength`, maxLengths[field]);
});

it.each([
  ['CreateRequestBody', 'amountMinor'],
  ['LimitPayload', 'approvalLimitMinor'],
  ['TransitionBody', 'compromiseAmountMinor.anyOf.0'],
] as const)('has the maximum amount of the schema %s', (schema, property) => {
  expect(schemas[schema].properties).toHaveProperty(`${property}.maximum`, MAX_AMOUNT_MINOR);
});
