export const FEED_PLATFORMS = ['airbnb', 'booking', 'trip', 'agoda', 'vrbo', 'google', 'other'] as const;
export type FeedPlatform = (typeof FEED_PLATFORMS)[number];

const BY_PRODID: [RegExp, FeedPlatform][] = [
  [/\bairbnb/i, 'airbnb'],
  [/\bbooking\.com/i, 'booking'],
  [/\bagoda/i, 'agoda'],
  [/\b(homeaway|vrbo)/i, 'vrbo'],
  [/\bgoogle/i, 'google'],
];

/** Trip.com is known only by its title, which an empty feed does not have, so `known` stands for it. */
export function platformOf(prodId: string, titles: string[], known: FeedPlatform): FeedPlatform {
  if (
    known === 'trip' ||
    (titles.length > 0 && titles.every((title) => /^RoomStatus\s+Fully\s+booked/i.test(title)))
  )
    return 'trip';
  return BY_PRODID.find(([pattern]) => pattern.test(prodId))?.[1] ?? known;
}

/** These export ranges of closed nights under one title, in which back-to-back stays and closures run together. */
export const exportsClosedNights = (platform: FeedPlatform): boolean =>
  platform === 'booking' || platform === 'trip';

/** A longer range of closed nights is a closure. */
export const MAX_CLOSED_NIGHTS = 90;
