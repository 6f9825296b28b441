// Names and typed text both go through these rules, so that any spelling meets any other.
import anyAscii from 'any-ascii';

/** Lower-case ASCII words, letter for letter. */
export const speltWordsOf = (text) =>
  anyAscii(text.replaceAll('·', ''))
    .toLowerCase()
    .replace(/(?<=\bo)['`]|['`](?=s\b)/g, '')
    .match(/\d[a-z\d]*|[a-z]+/g) ?? [];

/** ü, ue and u are all u. */
export const foldWords = (words) => words.map((word) => word.replace(/(?<=[aou])e+/g, ''));

export const wordsOf = (text) => foldWords(speltWordsOf(text));

/** The first word of each row stands for the rest. */
const SHORT_FORMS = new Map(
  `st street strasse str saint sankt sant, ste sainte, mt mount, ft fort,
   av ave avenue avenida avinguda avda, blvd boulevard bd, rd road, dr drive doctor doktor docteur, ln lane, ct court,
   pl place platz plaza placa piazza площадь, sq square, cir circle, ter terrace, trl trail, hwy highway,
   pkwy parkway, expy expressway, tpke turnpike, rte route, c carrer calle, ctra carretera,
   n north, s south, e east, w west, ne northeast, nw northwest, se southeast, sw southwest,
   prof professor professeur profesor, gen general, bgm bürgermeister, r rue rua, ch chemin,
   vle viale, pg passeig paseo, ул улица ulica, вул вулиця, пр просп проспект, пер переулок,
   наб набережная, ш шоссе, 1st first, 2nd second, 3rd third, 4th fourth, 5th fifth, 6th sixth, 7th seventh, 8th eighth,
   9th ninth, 10th tenth`
    .split(',')
    .map(wordsOf)
    .flatMap((row) => row.map((word) => [word, row[0]])),
);

/** People leave these out of the middle of a name. */
const FILLERS = new Set(wordsOf('d de del dels della des di du el l la las le les los of the'));

/** Words for a street that stand either before or after its name. */
const MOVABLE = new Set(wordsOf('ул вул пр пер наб ш'));
const PASS_WORDS = new Set(
  wordsOf(`pass passo pas col coll colle collet collada collado port puerto joch sattel gap
           przełęcz sedlo prelaz pasul перевал`),
);
const PASS_FILLER = /^(dell[eo]?|dei|degli|do|da)$/;
const JOINED_PASS = /(?<=.{3})(?:pass|passet|joch|sattel)$/;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}]/u;
const segmenter = new Intl.Segmenter('ja', { granularity: 'word' });

const JOINED_STREET = /^(.{3,})(?:strasse|str)$/;
const MAX_KEYS_PER_NAME = 5;
const MAX_KEY_LENGTH = 60;

const split = (word) => word.replace(JOINED_STREET, '$1 st').split(' ');
const shorten = (word) => SHORT_FORMS.get(word) ?? word;
const splitAll = (words) => words.flatMap((word) => (word.length > 5 ? split(word) : word));

/** Whether words such as "North Street" or "de la" leave open which place is meant. */
export const isGeneric = (words) =>
  words.every((word) => FILLERS.has(word) || /^[a-z]/.test(SHORT_FORMS.get(word) ?? ''));

/** A key ends each word with a space, so that a whole word can be told from the start of one. */
export function keyOf(words) {
  let key = '';
  for (const word of splitAll(words)) if (!key || !FILLERS.has(word)) key += `${shorten(word)} `;
  return key.slice(0, MAX_KEY_LENGTH);
}

/** The key of a whole name, then its keys from each later word on. "Street" alone is none. */
export function keysOfName(name) {
  const words = splitAll(wordsOf(name));
  const keys = words.length > 0 ? [keyOf(words)] : [];
  for (let start = 1; start < words.length && keys.length < MAX_KEYS_PER_NAME; start++) {
    if (!isGeneric(words.slice(start))) keys.push(keyOf(words.slice(start)));
  }
  return keys;
}

/** Text in a script that has no spaces, as its words. Null for any other. */
export function unspacedWordsOf(text) {
  if (!UNSPACED_SCRIPT.test(text)) return null;
  // The segmenter keeps a well-known name whole, even across a change of script.
  const segments = [...segmenter.segment(text.replace(/[\s・]/g, ''))];
  return segments.flatMap(({ segment }) => segment.split(/([\p{sc=Kana}ー]+)/u)).filter(Boolean);
}

export const isPassWord = (word) => PASS_WORDS.has(word);

/**
 * One key for "Gurkapass", "Gurka Joch" and "Col de Gurka". Null where no word says that it is a
 * pass, unless it `isPass`.
 */
export function passKeyOf(words, isPass = false) {
  const own = words.filter((word) => !FILLERS.has(word) && !PASS_FILLER.test(word));
  const stem = own.filter((word) => !PASS_WORDS.has(word));
  const joined = stem.map(shorten).join('');
  const isCalledPass = stem.length < own.length || JOINED_PASS.test(joined);
  if (!joined || !(isPass || isCalledPass)) return null;
  return `${joined.replace(JOINED_PASS, '')} pass `.slice(0, MAX_KEY_LENGTH);
}

/** Every key of a place, and whether it starts in the middle of a name. */
export function keysOfPlace({ name: ownName, otherNames = [], kind }) {
  const isInner = new Map();
  const add = (key, inner) => key && isInner.set(key, inner && isInner.get(key) !== false);
  for (const name of [ownName, ...otherNames]) {
    keysOfName(name).forEach((key, position) => add(key, position > 0));
    const unspaced = unspacedWordsOf(name) ?? [];
    for (let start = 0; start < Math.min(unspaced.length, MAX_KEYS_PER_NAME); start++) {
      add(keyOf(wordsOf(unspaced.slice(start).join(''))), start > 0);
    }
    const words = wordsOf(name);
    if (MOVABLE.has(shorten(words.at(-1))))
      add(keyOf([words.at(-1), ...words.slice(0, -1)]), false);
    if (MOVABLE.has(shorten(words[0]))) add(keyOf([...words.slice(1), words[0]]), false);
    if (kind !== 'pass') continue;
    // A pass on a border has a name in each language.
    for (const part of name.split(/\/| [-–] /)) add(passKeyOf(wordsOf(part), true), false);
  }
  return isInner;
}

/** What the key of a name may start with, when the last of these words may be half typed. */
export function prefixesOf(words) {
  const before = keyOf(words.slice(0, -1));
  const last = words.at(-1);
  const prefixes = [before + last, keyOf(words)];
  if (before || last.length >= 3) {
    for (const [long, short] of SHORT_FORMS) {
      if (long.startsWith(last)) prefixes.push(`${before}${short} `);
    }
  }
  if (before && [...FILLERS].some((filler) => filler.startsWith(last))) prefixes.push(before);
  const joined = /^(.{3,}?)s(?:t|tra|tras|trass)?$/.exec(last);
  if (joined) prefixes.push(`${keyOf([...words.slice(0, -1), joined[1]])}st `);
  const unique = [...new Set(prefixes.map((prefix) => prefix.slice(0, MAX_KEY_LENGTH)))];
  return unique.filter((one) => !unique.some((other) => other !== one && one.startsWith(other)));
}

/** Whether typed words are all among `known`. With `isOpen`, the last may be half typed. */
export const areAmong = (typed, known, isOpen) =>
  typed.every(
    (word, i) =>
      (FILLERS.has(word) && typed.length > 1) ||
      known.some((other) => shorten(other) === shorten(word)) ||
      (isOpen && i === typed.length - 1 && known.some((other) => other.startsWith(word))),
  );

/** "12 A", "12a" and "12-a" are one house number. */
export const numberKeyOf = (words) => words.join(' ').replace(/ (?=[a-z])/g, '');
