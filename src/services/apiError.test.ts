import { ApiError, getFailureCode, isTransientError } from './apiError';

it.each([
  [400, false],
  [401, false],
  [408, true],
  [409, false],
  [429, true],
  [500, true],
  [503, true],
])('treats status %i as transient: %s', (status, isTransient) => {
  const error = new ApiError('unknown', { status, retryAfterSeconds: 0 });

  expect(isTransientError(error)).toBe(isTransient);
});

it.each([
  ['offline', true],
  ['unreachable', true],
  ['cancelled', false],
] as const)('treats the code %s as transient: %s', (code, isTransient) => {
  expect(isTransientError(new ApiError(code))).toBe(isTransient);
});

it('gives an error from outside the API the code unknown', () => {
  expect(getFailureCode(new Error('disk is full'))).toBe('unknown');
});
