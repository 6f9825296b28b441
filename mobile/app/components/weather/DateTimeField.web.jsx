import { palette, radii, sizes, spacing, typography } from '../../constants/theme';

/** The local time, as the input writes it. */
function inputText(timeMs) {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * 60_000;
  return new Date(timeMs - offsetMs).toISOString().slice(0, 16);
}

// The input keeps its own text: while it is half typed, it has no value, and reports NaN.
export function DateTimeField({ label, valueMs, minMs, maxMs, onChange }) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={Number.isNaN(valueMs) ? '' : inputText(valueMs)}
      min={inputText(minMs)}
      max={inputText(maxMs)}
      onChange={({ target }) => onChange(new Date(target.value).getTime())}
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
