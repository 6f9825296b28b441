// One slip is a letter that is missing, extra, wrong or swapped with the next, or a space that is
// missing or extra. Every spelling within one slip is tried against the keys, so no index is needed.
import { foldWords, isGeneric, keyOf } from './searchText.js';
import { findKeyStarts } from './store.js';
import { worldCityNames } from './worldCities.js';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const MENDABLE_WORD = /^[a-z]{4,30}$/;
const MIN_PART_LENGTH = 3;
const MAX_SUSPECTS = 3;
/** Over all the mended texts, since a long one has many readings. */
const MAX_MENDED_WORDS = 20;

const keyOfSpelt = (words) => keyOf(foldWords(words));

/** Lists of words that someone may have meant by one word, the likelier first. */
function spellingsOf(word) {
  const cuts = Array.from({ length: word.length + 1 }, (_, i) => [word.slice(0, i), word.slice(i)]);
  const inside = cuts.slice(0, -1);
  const words = [
    ...inside.slice(0, -1).map(([start, end]) => start + end[1] + end[0] + end.slice(2)),
    ...cuts.flatMap(([start, end]) => LETTERS.map((letter) => start + letter + end)),
    ...inside.map(([start, end]) => start + end.slice(1)),
    ...inside.flatMap(([start, end]) => LETTERS.map((letter) => start + letter + end.slice(1))),
  ];
  return [
    ...cuts.filter((parts) => parts.every(({ length }) => length >= MIN_PART_LENGTH)),
    ...[...new Set(words)].filter((other) => other !== word).map((other) => [other]),
  ];
}

/** Those of `items` whose `words` are in some name. Those in an imported name come first. */
async function keepKnown(db, items) {
  const keyed = items.map((item) => ({ item, key: keyOfSpelt(item.words) }));
  const [imported, { hasWord }] = await Promise.all([
    findKeyStarts(db, [...new Set(keyed.map(({ key }) => key))]),
    worldCityNames(),
  ]);
  const isImported = ({ item, key }) => imported.has(key) || isGeneric(foldWords(item.words));
  const isBundled = (one) => !isImported(one) && hasWord(one.key);
  return [...keyed.filter(isImported), ...keyed.filter(isBundled)].map(({ item }) => item);
}

/** The words as they would be with one slip mended, in each way that gives a known word. */
export async function mendSlip(db, words) {
  const mendable = words.flatMap((word, at) =>
    MENDABLE_WORD.test(word) ? { at, words: [word] } : [],
  );
  if (mendable.length === 0) return [];
  const known = await keepKnown(db, mendable);
  const unknown = mendable.filter((word) => !known.includes(word));
  const joins = words.slice(1).map((next, at) => ({ at, length: 2, words: [words[at] + next] }));
  const respellings = (unknown.length > 0 ? unknown : mendable)
    .slice(0, MAX_SUSPECTS)
    .flatMap(({ at }) => spellingsOf(words[at]).map((meant) => ({ at, length: 1, words: meant })));
  const mended = (await keepKnown(db, [...joins, ...respellings])).map((mend) =>
    words.toSpliced(mend.at, mend.length, ...mend.words),
  );
  // Spellings that differ only in the e of an umlaut are one.
  const byKey = new Map(mended.map((text) => [keyOfSpelt(text), text]));
  byKey.delete(keyOfSpelt(words));
  // Where a mended text is a name as it stands, the rest need no search.
  const names = words.length > 1 ? await findKeyStarts(db, [...byKey.keys()]) : new Set();
  return [...byKey]
    .flatMap(([key, text]) => (names.size === 0 || names.has(key) ? [text] : []))
    .slice(0, Math.floor(MAX_MENDED_WORDS / words.length));
}
