import { useState } from 'react';
import { palette, radii, sizes, spacing, typography } from '../../constants/theme';

/** The local time, as the input writes it. */
function inputText(timeMs) {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * 60_000;
  return new Date(timeMs - offsetMs).toISOString().slice(0, 16);
}

export function DateTimeField({ label, valueMs, minMs, maxMs, onChange }) {
  // While it is half typed, the input has no value.
  const [typed, setTyped] = useState(null);

  function type({ target: { value } }) {
    setTyped(value);
    if (value) onChange(new Date(value).getTime());
  }

  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={typed ?? inputText(valueMs)}
      min={inputText(minMs)}
      max={inputText(maxMs)}
      onChange={type}
      onBlur={() => setTyped(null)}
      style={FIELD}
    />
  );
}

const FIELD = {
  boxSizing: 'border-box',
  maxWidth: '100%',
  minHeight: sizes.touch,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${palette.grey}`,
  borderRadius: radii.md,
  backgroundColor: palette.white,
  color: palette.text,
  outlineColor: palette.orange,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
