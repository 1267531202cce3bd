import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

/** Starts Jest's fake clock on Tuesday, 14 July 2026, at 9:41 AM in the machine's time zone. */
export function startFakeClock(): void {
  jest.useFakeTimers({ now: new Date(2026, 6, 14, 9, 41) });
}

/** Returns the ISO 8601 timestamp that is `offset` after the current time. */
export function getTimestamp(offset: Duration = {}): string {
  return add(Date.now(), offset).toISOString();
}
