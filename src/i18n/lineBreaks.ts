const NO_BREAK_SPACE = '\u00A0';

/** Joins short `phrases` with a separator, so that a line breaks only between them. */
export function joinPhrases(phrases: readonly string[]): string {
  return phrases
    .map((phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}

/** Keeps the last word of `text` from standing alone on a line. */
export function joinLastWords(text: string): string {
  return text.replace(/ (?=\S+$)/, NO_BREAK_SPACE);
}
