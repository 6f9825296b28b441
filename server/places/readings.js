import { isGeneric, keyOf, numberKeyOf, wordsOf } from './searchText.js';

const MAX_WORDS = 14;
const MAX_NUMBER_GUESSES = 4;

const isNumber = (word = '') => /^\d+[a-z]?$/.test(word);
const isNumberSuffix = (word = '') => /^([a-z]|bis|ter|\d{1,3})$/.test(word);
const isPostcode = (word) => /^\d{3,6}$/.test(word);

/** The words with no house number taken out, then with each run that could be one. */
function numberGuesses(words) {
  const guesses = [];
  for (const [i, word] of words.entries()) {
    if (!isNumber(word)) continue;
    for (const length of isNumberSuffix(words[i + 1]) ? [1, 2] : [1]) {
      const number = numberKeyOf(words.slice(i, i + length));
      guesses.push({ number, rest: words.toSpliced(i, length) });
    }
  }
  return [{ number: null, rest: words }, ...guesses.slice(0, MAX_NUMBER_GUESSES)];
}

/**
 * Every way to read typed text as `{ name, where, number }`: the words of a name, the words before
 * or after it that say where it is, and a house number. The data decides which reading is right.
 * Only the part that comes last may be half typed.
 */
export function readingsOf(text) {
  const readings = new Map();
  for (const { number, rest } of numberGuesses(wordsOf(text).slice(0, MAX_WORDS))) {
    const add = (name, others, isNameLast) => {
      const where = others.filter((word) => !isPostcode(word));
      if (where.some(isNumber) || (others.length > 0 && name.every(isNumber))) return;
      if (where.length > 0 && name.length === 1 && isGeneric(name)) return;
      const skipped = others.length - where.length;
      const reading = { name, key: keyOf(name), where, number, skipped, isNameLast };
      readings.set(JSON.stringify(reading), reading);
    };
    for (let cut = rest.length; cut > 0; cut--) {
      add(rest.slice(0, cut), rest.slice(cut), cut === rest.length);
      if (cut < rest.length) add(rest.slice(cut), rest.slice(0, cut), true);
    }
  }
  return [...readings.values()];
}
