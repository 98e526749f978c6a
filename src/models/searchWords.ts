/** Lowercases `text`, removes accents, periods and apostrophes, and splits on other punctuation. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .split(/[\s!-/:-@[-`{-~\u2010-\u2027]+/)
    .filter((word) => word !== '');
}

/** True when each of `queryWords` is a prefix of one of `words`. */
export function matchesWords(words: readonly string[], queryWords: readonly string[]): boolean {
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}
