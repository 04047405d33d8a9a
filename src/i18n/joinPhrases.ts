const NO_BREAK_SPACE = '\u00A0';

/** Joins short `phrases` with a separator, so that a line breaks only between them. */
export function joinPhrases(phrases: readonly string[]): string {
  return phrases
    .map((phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
