import { z } from 'zod';
import { metresPer } from '../../../../core/units.js';
import { useSettings } from '../../context/SettingsContext';
import { defineRecord } from '../../storage/record';
import { useStoredState } from '../../storage/useStoredState';

const filtersRecord = defineRecord(
  'filters',
  z.object({ minScore: z.number(), minLengthM: z.number() }),
);

// Real roads score low, so nothing is filtered out at first.
const NO_FILTERS = { minScore: 0, minLengthM: 0 };

const LENGTH_STEPS = { km: [0, 2, 5, 10], mi: [0, 1, 3, 6] };

/** The remembered filters, with the length on the nearest step of the rider's units. */
export function useFilters() {
  const { units } = useSettings().settings;
  const [stored, setStored] = useStoredState(filtersRecord, () => NO_FILTERS);
  const { minScore, minLengthM } = stored ?? NO_FILTERS;

  const lengthSteps = LENGTH_STEPS[units].map((step) => Math.round(step * metresPer(units)));
  const gap = (step) => Math.abs(step - minLengthM);
  const nearestStep = lengthSteps.reduce((best, step) => (gap(step) < gap(best) ? step : best));

  return { filters: { minScore, minLengthM: nearestStep }, setFilters: setStored, lengthSteps };
}
