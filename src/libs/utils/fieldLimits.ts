/** The server's limits, which forms also check because they must work offline. */
export const MAX_AMOUNT_MINOR = 99_999_999;

/** In Unicode code points, after trimming. */
export const maxLengths = {
  agreement: 300,
  categoryName: 30,
  displayName: 40,
  link: 2048,
  note: 300,
  reason: 500,
  title: 80,
} as const;
