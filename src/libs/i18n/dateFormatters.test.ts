import { createDateFormatters } from './dateFormatters';

// Timestamps without an offset are local time, so the tests pass in every time zone.
const NOW = new Date('2027-01-08T09:41');
const formatters = createDateFormatters('en-GB');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-08T09:42', 'Now'],
  ['2027-01-08T09:29', '12 min ago'],
  ['2027-01-08T06:30', '3 h ago'],
  ['2027-01-07T23:00', 'Yesterday'],
  ['2027-01-03T12:00', '3 Jan'],
  ['2026-12-28T12:00', '28 Dec 2026'],
])('formats the age of %s as %s', (date, expected) => {
  expect(formatters.formatAge(date, NOW.getTime())).toBe(expected);
});

it.each([
  ['2027-01-08T10:29', '10:29'],
  ['2027-01-05T12:00', 'Tue'],
  ['2027-01-01T12:00', '1 Jan'],
])('formats an event at %s as %s', (date, expected) => {
  expect(formatters.formatEventTime(date)).toBe(expected);
});

it.each([
  ['2027-01-08T10:41', '10:41'],
  ['2027-01-09T10:41', 'Sat 10:41'],
])('formats the deadline %s as %s', (date, expected) => {
  expect(formatters.formatDeadline(date)).toBe(expected);
});

it.each([
  ['2027-01-03T12:00', 'January'],
  ['2026-12-28T12:00', 'December 2026'],
])('formats the month of %s as %s', (date, expected) => {
  expect(formatters.formatMonth(date)).toBe(expected);
});

it('joins a day and a time', () => {
  expect(formatters.formatDayAndTime('2027-01-07T18:15')).toBe('Yesterday at 18:15');
});
