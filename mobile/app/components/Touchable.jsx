import { Pressable, StyleSheet } from 'react-native';
import { isSecondTap } from '../utils/doubleTap';

/** Anything that can be tapped. It dims while pressed. A double tap is one, unless it `repeats`. */
export function Touchable({ role = 'button', style, disabled, repeats, onPress, ...props }) {
  function press(event) {
    if (repeats || !isSecondTap(event)) onPress?.(event);
  }

  // On web, Space works a button but not a switch or a radio.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
