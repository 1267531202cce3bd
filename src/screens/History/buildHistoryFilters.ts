import { addMonths } from 'date-fns/addMonths';

import type { HistoryFilters } from '../../libs/cache/queryKeys';
import type { HistoryParams } from '../../navigation/types';
import type { RequestStatus } from '../../types/api.generated';

export const outcomes = ['all', 'agreed', 'automatic', 'declined', 'withdrawn'] as const;
export type Outcome = (typeof outcomes)[number];

const statusesByOutcome: Record<Outcome, RequestStatus[] | undefined> = {
  all: undefined,
  agreed: ['approved', 'approved_with_conditions', 'compromise_accepted'],
  automatic: ['auto_approved'],
  declined: ['declined'],
  withdrawn: ['withdrawn'],
};

/** Converts the user's choices to the API's filters, in which undefined means "any". */
export function buildHistoryFilters(
  outcome: Outcome,
  search: string,
  { categoryId, monthStart }: HistoryParams,
): HistoryFilters {
  return {
    status: statusesByOutcome[outcome],
    categoryId,
    closedFrom: monthStart,
    // `addMonths` works in local time, so the month ends in the device's time zone.
    closedBefore: monthStart && addMonths(monthStart, 1).toISOString(),
    search: search || undefined,
  };
}
