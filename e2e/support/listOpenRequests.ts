import type { PurchaseRequest } from '../../src/types/api.generated';
import { readBody } from './apiClient';
import type { ApiUser } from './ApiUser';

export async function listOpenRequests({ api }: ApiUser): Promise<PurchaseRequest[]> {
  const { items } = await readBody(api.GET('/requests', { params: { query: { state: 'open' } } }));
  return items;
}
