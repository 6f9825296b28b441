const HOUR_S = 3600;

/** What a request tells Valhalla about the vehicle and the rider's wishes. */
export const costingFor = ({ avoidHighways, avoidTolls } = {}, barred = {}) => ({
  costing: 'motorcycle',
  costing_options: {
    motorcycle: {
      use_trails: 0,
      use_tracks: 0,
      use_ferry: 0.3,
      destination_only_penalty: HOUR_S,
      private_access_penalty: HOUR_S,
      // The default of ten minutes would be added at every open European border.
      country_crossing_cost: 60,
      // A stronger dislike would also send the rider off trunk roads and through side streets.
      ...(avoidHighways && { use_highways: 0.35 }),
      ...(avoidTolls && { use_tolls: 0, toll_booth_penalty: HOUR_S }),
      exclude_highways: Boolean(barred.avoidHighways),
      exclude_tolls: Boolean(barred.avoidTolls),
    },
  },
});

/** Costings from the strictest, which bars all that the rider avoids, to one that bars nothing. */
export function costingsFor(options) {
  const { avoidHighways, avoidTolls } = options;
  const bars = [
    ...(avoidHighways || avoidTolls ? [options] : []),
    ...(avoidHighways && avoidTolls ? [{ avoidTolls }, { avoidHighways }] : []),
    {},
  ];
  return bars.map((barred) => costingFor(options, barred));
}
