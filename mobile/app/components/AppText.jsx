import { Text } from 'react-native';
import { palette, typography } from '../constants/theme';
import { textScale } from '../utils/textScale';

const CENTRED = { textAlign: 'center' };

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
  maxScale = 2,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        limited(typography[variant], maxScale),
        { color: palette[color] },
        centred && CENTRED,
        style,
      ]}
      {...props}
    />
  );
}
