import { isSecondTap } from './doubleTap';

const touch = (timestamp, pageY) => isSecondTap({ nativeEvent: { timestamp, pageX: 50, pageY } });

test('on a phone, only a quick tap on the same spot is a second tap', () => {
  expect(touch(1000, 300)).toBe(false);
  expect(touch(1150, 306)).toBe(true);
  expect(touch(1400, 306)).toBe(false);
  expect(touch(1500, 380)).toBe(false);
});

test('a press with no place, as from a screen reader, always counts', () => {
  const activate = () => isSecondTap({ nativeEvent: { timestamp: 5000 } });
  expect([activate(), activate(), isSecondTap()]).toEqual([false, false, false]);
});
