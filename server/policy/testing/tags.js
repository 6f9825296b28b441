/** Tags from text such as `barrier=gate|locked=yes`. */
export const parseTags = (text) =>
  Object.fromEntries(text.split('|').map((tag) => tag.split(/=(.*)/s)));
