import type { RefetchOptions } from '@tanstack/react-query';

/** The part of a query result that screens use. After a failed refetch, both fields are set. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(options?: RefetchOptions): Promise<unknown>;
}
