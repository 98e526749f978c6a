import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_FILE_NAME_PART_LENGTH = 40;

/** Trims `text` and replaces each run of whitespace or control characters with one space. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();
}

/** Shortens `text` to at most `maxLength` UTF-16 code units, on a grapheme boundary. */
function truncateText(text: string, maxLength: number): string {
  let truncated = '';
  for (const grapheme of splitGraphemes(text)) {
    if (truncated.length + grapheme.length > maxLength) break;
    truncated += grapheme;
  }
  return truncated.trimEnd();
}

/** "<name> <suffix>", with `name` shortened so that the result fits `maxLength`. */
export function appendNameSuffix(name: string, suffix: string, maxLength: number): string {
  return `${truncateText(name, maxLength - suffix.length - 1)} ${suffix}`.trim();
}

export function getTextLengthError(text: string, maxLength: number): string | undefined {
  return text.length > maxLength
    ? `Too long: use ${maxLength} characters or fewer (now ${text.length}).`
    : undefined;
}

/** "<name> - <label>.<extension>", with only letters, digits, hyphens and spaces from `name`. */
export function buildFileName(name: string, label: string, extension: string): string {
  const safeName = normalizeName(name.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' '));
  const prefix = truncateText(safeName.replace(/^[- ]+/, ''), MAX_FILE_NAME_PART_LENGTH);
  return `${prefix || 'Job'} - ${label}.${extension}`;
}
