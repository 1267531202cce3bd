import type { ApiUser } from './ApiUser';

export const MINUTES_PER_DAY = 24 * 60;

export const sampleRequests = {
  headphones: {
    title: 'Wireless headphones',
    amountMinor: 24_900,
    categoryName: 'Electronics',
    reason: 'Mine broke, and the new office is loud.',
    link: 'https://shop.example/headphones',
  },
  chair: { title: 'Reading chair', amountMinor: 42_000, categoryName: 'Home' },
  trip: { title: 'Weekend in Porto', amountMinor: 58_000, categoryName: 'Travel' },
  bike: { title: 'Bike service', amountMinor: 12_000, categoryName: 'Hobbies' },
  market: { title: 'Farmers’ market', amountMinor: 3_000, categoryName: 'Groceries' },
  boots: { title: 'Leather boots', amountMinor: 21_000, categoryName: 'Clothing' },
  dinner: { title: 'Anniversary dinner', amountMinor: 16_000, categoryName: 'Eating out' },
};

export const sampleCompromise = {
  note: 'I love it. Could we look for the same one second-hand first?',
  compromiseAmountMinor: 30_000,
};

export const SAMPLE_AGREEMENT = 'We look for furniture second-hand first.';

export function buildLongText(length: number): string {
  return 'We have talked about this for a while. '.repeat(length).slice(0, length);
}

// "W" is the widest letter, and a run of them has no break opportunity.
export const longestRequest = {
  title: 'W'.repeat(80),
  amountMinor: 99_999_999,
  reason: buildLongText(500),
};

export async function setLongestName(user: ApiUser): Promise<void> {
  await user.api.PATCH('/me', {
    body: { displayName: 'Samuel Maximilian Bartholomew Wellington' },
  });
}
