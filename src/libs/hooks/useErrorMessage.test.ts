import { renderAppHook } from '../../../test/renderAppHook';
import { ApiError, type FailureCode } from '../../services/apiError';
import { useErrorMessage } from './useErrorMessage';

it.each([
  ['couple_full', 'This couple is full.'],
  ['version_conflict', 'Your partner just acted on this.'],
  ['offline', 'You’re offline. This needs a connection.'],
  ['unreachable', 'We can’t reach Twoyes. Check your connection and try again.'],
  ['internal_error', 'Something went wrong. Please try again.'],
  ['code_of_a_newer_server', 'Something went wrong. Please try again.'],
])('translates the code %s', async (code, expectedMessage) => {
  const { result } = await renderAppHook(useErrorMessage);

  expect(result.current(new ApiError(code as FailureCode))).toBe(expectedMessage);
});

it.each([
  [0, 'Too many attempts. Please try again later.'],
  [20, 'Too many attempts. Try again in 1 minute.'],
  [601, 'Too many attempts. Try again in 11 minutes.'],
  [3600, 'Too many attempts. Try again in 1 hour.'],
  [36_001, 'Too many attempts. Try again in 11 hours.'],
])('names the wait of a rate limit of %i seconds', async (retryAfterSeconds, expectedMessage) => {
  const { result } = await renderAppHook(useErrorMessage);

  const message = result.current(new ApiError('rate_limited', { status: 429, retryAfterSeconds }));

  expect(message).toBe(expectedMessage);
});

it('does not show the technical message of another error', async () => {
  const { result } = await renderAppHook(useErrorMessage);

  expect(result.current(new Error('ENOSPC'))).toBe('Something went wrong. Please try again.');
});
