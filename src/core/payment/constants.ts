const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const PRE_AUTH_DURATION_MS = MINUTE_MS;
export const RECENT_APP_AUTH_DURATION_MS = 5 * MINUTE_MS;

/** One in this many screen-on payments is challenged. */
export const CHALLENGE_ODDS = 10;

/** A refill brings a card to this many keys, not counting those that expire soon. */
export const MAX_KEY_COUNT = 10;
/** A card with this many keys or fewer needs a refill. */
export const REFILL_THRESHOLD = 3;
/** A key with less time left does not count toward `REFILL_THRESHOLD`. */
export const KEY_RENEWAL_MARGIN_MS = 30 * DAY_MS;
/** A key with less time left is not used, since it could expire on its way to the bank. */
export const KEY_EXPIRY_MARGIN_MS = DAY_MS;

export const MAX_HISTORY_LENGTH = 20;
export const MAX_HISTORY_AGE_MS = 30 * DAY_MS;
export const BANK_RESULT_TIMEOUT_MS = 10 * MINUTE_MS;
