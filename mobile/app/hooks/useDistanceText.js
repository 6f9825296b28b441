import { useCallback } from 'react';
import { useSettings } from '../context/SettingsContext';
import { formatDistance } from '../utils/format';

/** A function that writes metres in the rider's units. */
export function useDistanceText() {
  const { units } = useSettings().settings;
  return useCallback((metres) => formatDistance(units, metres), [units]);
}
