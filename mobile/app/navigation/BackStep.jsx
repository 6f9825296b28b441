import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * While it is mounted, Android's Back button, or a browser's, calls `onBack`. The one mounted last
 * goes first. A Modal keeps Android's button to itself, so it needs `onRequestClose` as well.
 */
export function BackStep({ onBack }) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return null;
}
