import { useIsFocused } from '@react-navigation/native';
import { memo, useState, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { GoogleMap } from './GoogleMap';

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// With the screen off, Android queues every change and camera move, to run them all on unlock. A
// paused map also loses count of the lines that it is given.
const RestingMap = memo(GoogleMap, (before, { isAsleep }) => isAsleep);

/** The phone's map, kept from changing while nobody can see it. */
export function MapCanvas({ onSettle, ...props }) {
  const isFocused = useIsFocused();
  const isAsleep = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState === 'background',
  );
  const [lastView, setLastView] = useState(null);

  function settle(view) {
    setLastView(view);
    onSettle(view);
  }

  // Android detaches a map that lies under another screen, and later restores the lines that it
  // had, each as first drawn. A new map has neither fault.
  if (Platform.OS === 'android' && !isFocused) return null;
  return <RestingMap {...props} isAsleep={isAsleep} lastView={lastView} onSettle={settle} />;
}
