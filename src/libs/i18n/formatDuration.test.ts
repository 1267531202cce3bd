import { formatCountdown, formatShortDuration } from './formatDuration';

const MINUTE_MS = 60_000;

it.each([
  [21 * 60 + 4, '21 h 04 min'],
  [52, '52 min'],
  [0.1, '1 min'],
  [-5, '0 min'],
])('formats a countdown of %d minutes as %s', (minutes, expected) => {
  expect(formatCountdown(minutes * MINUTE_MS)).toBe(expected);
});

it.each([
  [21 * 60 + 40, '21 h'],
  [12, '12 min'],
  [0, '1 min'],
])('formats a short duration of %d minutes as %s', (minutes, expected) => {
  expect(formatShortDuration(minutes * MINUTE_MS)).toBe(expected);
});
