import { createContext, useContext } from 'react';
import { Text } from 'react-native';
import { palette, typography } from '../constants/theme';
import { textScale } from '../utils/textScale';

const CENTRED = { textAlign: 'center' };

/** The most that the text inside it grows with the reader's text size. */
export const TextLimit = createContext(2);

/** Holds the browser's text size at a limit, as `maxFontSizeMultiplier` holds a phone's. */
function limited(face, maxScale) {
  if (textScale <= maxScale) return face;
  const shrink = maxScale / textScale;
  return { ...face, fontSize: face.fontSize * shrink, lineHeight: face.lineHeight * shrink };
}

/** All text. `variant` is a key of the theme's typography, and `color` one of its palette. */
export function AppText({
  variant = 'body',
  color = 'text',
  centred,
  maxScale = Infinity,
  style,
  ...props
}) {
  const limit = Math.min(maxScale, useContext(TextLimit));
  return (
    <Text
      maxFontSizeMultiplier={limit}
      style={[
        limited(typography[variant], limit),
        { color: palette[color] },
        centred && CENTRED,
        style,
      ]}
      {...props}
    />
  );
}
