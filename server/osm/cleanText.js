/** OpenStreetMap's own limit on a tag's value. */
const MAX_TAG_LENGTH = 255;

/** A tag's value as one tidy line that a database and a screen will take. */
export const cleanText = (text = '') =>
  text
    .slice(0, MAX_TAG_LENGTH)
    .toWellFormed()
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
