// What each request tells Valhalla about the vehicle and the rider's wishes. Gravel, fords and
// private roads need no word here: policy/routerTags.js has marked them in the tiles.

const HOUR_S = 3600;

/**
 * `curvature`, from 0.5 to 1, is the liking for bends. With `needsHighway`, motorways that the
 * rider avoids are only very dear, and not barred. `unfitS` is the detour that a gate, a ford or
 * a private road is worth; an avoided toll is worth two.
 */
export const costingFor = ({
  avoidHighways,
  avoidTolls,
  needsHighway,
  curvature,
  unfitS = HOUR_S,
} = {}) => ({
  costing: 'motorcycle',
  costing_options: {
    motorcycle: {
      use_trails: 0,
      use_tracks: 0,
      use_ferry: 0.3,
      destination_only_penalty: unfitS,
      private_access_penalty: unfitS,
      // The default of ten minutes would be added at every open European border.
      country_crossing_cost: 60,
      // Straight road costs several times more here, and so do turning off and side streets.
      ...(curvature && {
        use_curvature: curvature,
        use_highways: 0.4,
        alley_penalty: 300,
        maneuver_penalty: 10,
      }),
      // A stronger dislike would also send the rider off trunk roads and through side streets.
      ...(avoidHighways && { use_highways: 0.35 }),
      ...(avoidHighways && (needsHighway ? { use_highways: 0 } : { exclude_highways: true })),
      ...(avoidTolls && { use_tolls: 0, toll_booth_penalty: 2 * unfitS }),
    },
  },
});
