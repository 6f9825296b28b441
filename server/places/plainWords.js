import anyAscii from 'any-ascii';

const PLAIN_WORDS = [
  [['fuel'], '(?:fuel|petrol|gas|gasoline|diesel|filling|service(?= station))(?: stations?)?'],
  [['cafe'], 'cafes?|coffee(?: shops?)?'],
  [['food'], 'restaurants?'],
  [['food', 'cafe'], 'food|lunch|dinner'],
  [['lodging'], 'hotels?|motels?|lodging|accommodation'],
  [['viewpoint'], 'view ?points?'],
].map(([kinds, words]) => ({
  kinds,
  patterns: [
    new RegExp(`^(?:nearest )?(?:${words})(?: nearby| near me|(?: near| in| at)?(?: (.+))?)$`),
    new RegExp(`^(.+) (?:${words})$`),
  ],
}));

/** For text such as "fuel" or "hotels in Ordino": the `kinds` of place wanted, and the `rest`. */
export function plainWordOf(text) {
  // Not by wordsOf, to which "fuel" is the start of Fulda.
  const plain = (anyAscii(text).match(/[\w']+/g) ?? []).join(' ').toLowerCase();
  for (const { kinds, patterns } of PLAIN_WORDS) {
    const match = patterns.map((pattern) => pattern.exec(plain)).find(Boolean);
    if (match) return { kinds, rest: match[1] };
  }
  return null;
}
