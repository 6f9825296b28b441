// A phone applies the reader's text size by itself.
export const textScale = 1;
