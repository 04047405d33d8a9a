const SEPARATOR_PATTERN = /[\s\p{Control}\p{Bidi_Control}]+/gu;

/**
 * Removes padding, and the characters with which a merchant could add a line to a notice or
 * reorder its text. Returns null if nothing remains.
 */
export function sanitizeMerchantName(name: string): string | null {
  const sanitizedName = name.replace(SEPARATOR_PATTERN, ' ').trim();
  return sanitizedName === '' ? null : sanitizedName;
}
