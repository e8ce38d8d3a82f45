// U+200D is excluded because it joins emoji sequences.
const FORMAT_CHARACTERS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// PostgreSQL rejects NUL, and encodeURIComponent throws on an unpaired surrogate.
const INVALID_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ud800-\udfff]/gu;

/** Removes direction marks, control characters and unpaired surrogates. */
function stripInvisibleCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTERS, '').replace(INVALID_CHARACTERS, '');
}

export function cleanLine(text: string): string {
  return stripInvisibleCharacters(text).replace(/\s+/g, ' ').trim();
}

export function cleanMultilineText(text: string): string {
  return stripInvisibleCharacters(text).replace(/\r\n?/g, '\n').trim();
}

const NON_FINAL_LETTERS: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };
const DIACRITICS_AND_QUOTES = /[\u0591-\u05bd\u05bf-\u05c7'"`´‘’“”„′″׳״]/g;
const WORD_SEPARATORS = /[-־‐‑–—_/.,:;!?()]/g;

/** Maps the spelling variants of Hebrew text to one form, for comparison only. */
export function normalizeHebrew(text: string): string {
  return cleanLine(
    text.normalize('NFD').replace(WORD_SEPARATORS, ' ').replace(DIACRITICS_AND_QUOTES, ''),
  )
    .toLowerCase()
    .replace(/[ךםןףץ]/g, (letter) => NON_FINAL_LETTERS[letter] ?? letter)
    .replace(/([וי])\1+/g, '$1');
}

/** Keeps the first spelling of each value. */
export function dedupeSpellings(values: string[]): string[] {
  const spellingsByKey = new Map<string, string>();
  for (const value of new Set(values)) {
    const key = normalizeHebrew(value);
    if (!spellingsByKey.has(key)) spellingsByKey.set(key, value);
  }
  return [...spellingsByKey.values()];
}
