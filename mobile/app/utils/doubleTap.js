const GAP_MS = 350;
const SLIP = 24;

let last = { at: -Infinity };

/**
 * Whether a press only repeats the one before it. A bump or a glove taps twice, and the second tap
 * would land on whatever the first put there: the next road's Remove, or a dialog's answer.
 */
export function isSecondTap(event) {
  const { pageX, pageY, detail, timestamp, timeStamp } = event?.nativeEvent ?? {};
  const at = timestamp ?? timeStamp;
  // A browser counts its clicks. A key or a screen reader has no place, and is never a second tap.
  const isSameSpot =
    detail === undefined ? Math.hypot(pageX - last.pageX, pageY - last.pageY) < SLIP : detail > 1;
  if (isSameSpot && at - last.at < GAP_MS) return true;
  last = { at, pageX, pageY };
  return false;
}
