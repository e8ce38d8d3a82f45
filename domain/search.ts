import Fuse from 'fuse.js';
import type { Place } from './place';
import { normalizeHebrew } from './text';

export const MAX_QUERY_LENGTH = 100;
const PREFIX_LETTERS = 'בהוכלמש';
const MIN_STEM_LENGTH = 2;
/** One edit away from a shorter query, almost every name matches. */
const MIN_FUZZY_QUERY_LENGTH = 4;

type SearchablePlace = Pick<Place, 'name' | 'address' | 'description'>;

interface SearchEntry {
  place: SearchablePlace;
  name: string;
  /** Name, address and description. */
  fullText: string;
}

const entryCache = new WeakMap<SearchablePlace, SearchEntry>();

/** Normalizes a place's text once. Call it ahead of time to keep the first search fast. */
export function indexPlace(place: SearchablePlace): SearchEntry {
  let entry = entryCache.get(place);
  if (!entry) {
    const fullText = normalizeHebrew(`${place.name} ${place.address} ${place.description}`);
    entry = { place, name: normalizeHebrew(place.name), fullText };
    entryCache.set(place, entry);
  }
  return entry;
}

/** Also matches a prefixed word by its stem, such as בכרמל in "הר הכרמל". */
function matchesName(name: string, word: string): boolean {
  if (name.includes(word)) return true;
  const stem = word.slice(1);
  if (!PREFIX_LETTERS.includes(word.charAt(0)) || stem.length < MIN_STEM_LENGTH) return false;
  return (
    name.includes(stem) &&
    name.split(' ').some((part) => part.startsWith(`ה${stem}`) || part === stem)
  );
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Returns the entries whose name contains `word` with one typo. */
function findFuzzyMatches(entries: SearchEntry[], word: string): SearchEntry[] {
  // One edit leaves one half of the word intact, which spares Fuse most names.
  const middleIndex = Math.floor(word.length / 2);
  const [head, tail] = [word.slice(0, middleIndex), word.slice(middleIndex)];
  const candidates = entries.filter(({ name }) => name.includes(head) || name.includes(tail));
  // Fuse's score is the edit count divided by the word length.
  const fuse = new Fuse(candidates, {
    keys: ['name'],
    threshold: 1 / word.length,
    ignoreLocation: true,
  });
  // Fuse counts a transposition as two edits.
  const transposedMatches = listTranspositions(word).flatMap((variant) =>
    entries.filter(({ name }) => name.includes(variant)),
  );
  return [...transposedMatches, ...fuse.search(word).map((result) => result.item)];
}

function findNamesWithOneTypo(entries: SearchEntry[], words: string[]): SearchEntry[] {
  return words.flatMap((word, wordIndex) => {
    const otherWords = words.filter((_, index) => index !== wordIndex);
    return findFuzzyMatches(filterByName(entries, otherWords), word);
  });
}

function filterByName(entries: SearchEntry[], words: string[]): SearchEntry[] {
  return entries.filter(({ name }) => words.every((word) => matchesName(name, word)));
}

/** Returns the matching places, best match first. */
export function searchPlaces<Item extends SearchablePlace>(places: Item[], query: string): Item[] {
  const phrase = normalizeHebrew(query);
  if (phrase === '') return places;

  const words = phrase.split(' ');
  const entries = places.map(indexPlace);
  const nameMatches = filterByName(entries, words);
  const allowsTypo =
    phrase.length >= MIN_FUZZY_QUERY_LENGTH &&
    !nameMatches.some(({ name }) => ` ${name} `.includes(` ${phrase} `));

  const rankedEntries = new Set([
    ...nameMatches.filter(({ name }) => name === phrase),
    ...nameMatches.filter(({ name }) => name.startsWith(phrase)),
    ...nameMatches.filter(({ name }) => words.every((word) => name.includes(word))),
    ...nameMatches,
    ...entries.filter(({ fullText }) => words.every((word) => fullText.includes(word))),
    ...(allowsTypo ? findNamesWithOneTypo(entries, words) : []),
  ]);
  return [...rankedEntries].map((entry) => entry.place as Item);
}
