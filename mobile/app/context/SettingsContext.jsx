import { getLocales } from 'expo-localization';
import { createContext, useContext, useMemo } from 'react';
import { z } from 'zod';
import { unitsForRegion } from '../../../core/units.js';
import { defineRecord } from '../storage/record';
import { useStoredState } from '../storage/useStoredState';

const settingsRecord = defineRecord(
  'settings',
  z.object({
    units: z.enum(['km', 'mi']),
    mapStyle: z.enum(['standard', 'satellite']),
    voice: z.boolean(),
    avoidHighways: z.boolean(),
    avoidTolls: z.boolean(),
    // Remembered from the Weather and Suggest sheets.
    weatherOnArrival: z.boolean().optional(),
    rideHours: z.int().optional(),
  }),
);

const firstSettings = () => ({
  units: unitsForRegion(getLocales()[0].regionCode),
  mapStyle: 'standard',
  voice: true,
  avoidHighways: false,
  avoidTolls: false,
});

const SettingsContext = createContext(null);

export function SettingsProvider({ children }) {
  const [settings, setSettings] = useStoredState(settingsRecord, firstSettings);
  const value = useMemo(
    () => ({
      settings,
      changeSettings: (changes) => setSettings((current) => ({ ...current, ...changes })),
    }),
    [settings, setSettings],
  );
  return settings ? <SettingsContext value={value}>{children}</SettingsContext> : null;
}

export const useSettings = () => useContext(SettingsContext);
