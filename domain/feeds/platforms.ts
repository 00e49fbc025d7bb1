export interface FeedRules {
  /** Titles that mark a block or a hold, or null where titles say nothing. */
  blockTitle: RegExp | null;
  /** A longer range is a closure. */
  maxNights: number;
  /** Whether back-to-back stays are exported as one range. */
  joinsStays: boolean;
}

const USUAL: FeedRules = {
  blockTitle: /\b(not\s+available|unavailable|blocked|tentative)\b/i,
  maxNights: Infinity,
  joinsStays: false,
};

const BY_PRODID: [RegExp, FeedRules][] = [
  [/\bbooking\.com/i, { blockTitle: null, maxNights: 90, joinsStays: true }],
];

export const platformOf = (prodId: string): FeedRules =>
  BY_PRODID.find(([pattern]) => pattern.test(prodId))?.[1] ?? USUAL;
