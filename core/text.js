/** Length as a person counts it: an emoji is one character, not two UTF-16 units. */
export const characterCount = (text) => [...text].length;

export const clipText = (text, maxCharacters) => [...text].slice(0, maxCharacters).join('');
