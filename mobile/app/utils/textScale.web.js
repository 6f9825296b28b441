// React Native sizes are pixels on web, which would ignore the browser's text size.
export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
