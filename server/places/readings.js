import {
  foldWords,
  isGeneric,
  isPassWord,
  keyOf,
  numberKeyOf,
  passKeyOf,
  speltWordsOf,
  unspacedWordsOf,
} from './searchText.js';

const MAX_WORDS = 14;
const MAX_NUMBER_GUESSES = 4;

/** A flat within a house, the sign before a house number, and Spanish for having none. */
const NOT_ON_THE_MAP =
  /\b(?:apt|suite|unit|flat)[. #]+(?:\d\w*|[a-z])\b|\bn[ro]\.? ?(?=\d)|\bs[/.]n\b/gi;

const isNumber = (word = '') => /^\d+[a-z]?$/.test(word);
const isNumberSuffix = (word = '') => /^([a-z]|bis|ter|\d{1,3})$/.test(word);
const isPostcode = (word) => /^\d{3,6}$/.test(word);

/** The words with no house number taken out, then with each run that could be one. */
function numberGuesses(words) {
  const guesses = [];
  for (const [i, word] of words.entries()) {
    if (!isNumber(word)) continue;
    const guess = (start, length) => {
      const number = numberKeyOf(words.slice(start, start + length));
      guesses.push({ number, rest: words.toSpliced(start, length) });
    };
    guess(i, 1);
    if (isNumberSuffix(words[i + 1])) guess(i, 2);
    if (/^([a-z]|km)$/.test(words[i - 1] ?? '')) guess(i - 1, 2);
  }
  return [{ number: null, rest: words }, ...guesses.slice(0, MAX_NUMBER_GUESSES)];
}

/** The words of typed text. Where its script has no spaces, also with each place for one. */
export function typedWordsOf(text) {
  const words = unspacedWordsOf(text)?.slice(0, MAX_WORDS) ?? [];
  const spaced = words.map((_, i) => words.toSpliced(i, 0, ' ').join(''));
  return [...new Set([text, ...spaced.map((one) => one.trim())])].map((one) =>
    speltWordsOf(one.replace(NOT_ON_THE_MAP, ' ')).slice(0, MAX_WORDS),
  );
}

/**
 * Every way to read typed words as `{ name, where, number }`: the words of a name, the words before
 * or after it that say where it is, and a house number. The data decides which reading is right.
 * Only the part that comes last may be half typed.
 */
export function readingsOf(typed) {
  const readings = new Map();
  for (const { number, rest } of numberGuesses(foldWords(typed))) {
    const add = (name, others, isNameLast) => {
      const where = others.filter((word) => !isPostcode(word));
      if (where.some(isNumber) || (others.length > 0 && name.every(isNumber))) return;
      if (where.length > 0 && name.length === 1 && (isGeneric(name) || isPassWord(name[0]))) return;
      const skipped = others.length - where.length;
      const passKey = number ? null : passKeyOf(name);
      const reading = { name, key: keyOf(name), passKey, where, number, skipped, isNameLast };
      readings.set(JSON.stringify(reading), reading);
    };
    for (let cut = rest.length; cut > 0; cut--) {
      add(rest.slice(0, cut), rest.slice(cut), cut === rest.length);
      if (cut < rest.length) add(rest.slice(cut), rest.slice(0, cut), true);
    }
  }
  return [...readings.values()];
}
