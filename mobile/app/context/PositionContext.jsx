import * as Location from 'expo-location';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { onAccessChange } from '../ride/locationAccess';

const PositionContext = createContext(null);

// A browser would otherwise hand back a position of any age.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: 0, timeout: 15_000 };

/** Where the device is. `permission` is 'undetermined', 'granted' or 'denied'. */
export function PositionProvider({ children }) {
  const [permission, setPermission] = useState('undetermined');
  const [position, setPosition] = useState(null);

  /** Resolves to a fresh `{ lat, lng }`, or to null where there is none to be had. */
  const locate = useCallback(async ({ ask = true } = {}) => {
    try {
      const { status } = await (ask
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
      setPermission(status);
      if (status !== 'granted') {
        setPosition(null);
        return null;
      }
      const { coords } = await Location.getCurrentPositionAsync({
        ...FIX_OPTIONS,
        mayShowUserSettingsDialog: ask,
      });
      const found = { lat: coords.latitude, lng: coords.longitude };
      setPosition(found);
      return found;
    } catch {
      return null;
    }
  }, []);

  useEffect(() => {
    locate();
    return onAccessChange(() => locate({ ask: false }));
  }, [locate]);

  const value = useMemo(() => ({ permission, position, locate }), [permission, position, locate]);
  return <PositionContext value={value}>{children}</PositionContext>;
}

export const usePosition = () => useContext(PositionContext);
