// Valhalla's settings. Its own generator is a Python script, which users should not need.

const MAX_TRIP_M = 20_000_000;
const TILE_CACHE_BYTES = 200_000_000;
/** How many junctions the router will count to tell whether a road is cut off. */
export const MAX_REACH = 1000;

/** Valhalla refuses to start without limits for the travel modes and services that go unused. */
const UNUSED = {
  max_distance: 0,
  max_locations: 0,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

const serviceLimits = {
  motorcycle: {
    max_distance: MAX_TRIP_M,
    max_locations: 500,
    max_matrix_distance: MAX_TRIP_M,
    max_matrix_location_pairs: 3000,
  },
  auto: { ...UNUSED, max_distance: MAX_TRIP_M, max_locations: 1 },
  isochrone: {
    max_locations: 1,
    max_distance: MAX_TRIP_M,
    max_contours: 1,
    max_time_contour: 120,
    max_distance_contour: 100,
  },
  trace: {
    max_distance: MAX_TRIP_M,
    max_shape: 500_000,
    max_gps_accuracy: 100,
    max_search_radius: 100,
    max_alternates: 0,
    max_alternates_shape: 0,
  },
  // Without this, `exclude_highways` is ignored.
  allow_hard_exclusions: true,
  hierarchy_limits: { allow_modification: true },
  max_exclude_locations: 50,
  max_exclude_polygons_length: 0,
  max_reachability: MAX_REACH,
  max_radius: 200,
  max_timedep_distance: 0,
  max_alternates: 2,
  pedestrian: { ...UNUSED, min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 1 },
  skadi: { max_shape: 0, min_resample: 10 },
};

/** One config serves both the tile builder and the router. A tar file can stand for the folder. */
export const valhallaConfig = (tileFolder) => ({
  logging: { type: '' },
  mjolnir: {
    [tileFolder.endsWith('.tar') ? 'tile_extract' : 'tile_dir']: tileFolder,
    max_cache_size: TILE_CACHE_BYTES,
    // Only a first guess, and the default reserves room for the planet.
    id_table_size: 1_000_000,
    hierarchy: true,
    shortcuts: true,
    include_driving: true,
    include_driveways: false,
    include_bicycle: false,
    include_pedestrian: false,
  },
  loki: {
    actions: ['locate', 'route', 'sources_to_targets', 'trace_attributes', 'expansion'],
    use_connectivity: true,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 35000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {
    source_to_target_algorithm: 'select_optimal',
    // Side streets are searched for 2 km round each end, not 5. That saves a fifth in a town.
    // The search ends a minute's cost after its two halves meet, not seven.
    bidirectional_astar: {
      threshold_delta: 60,
      hierarchy_limits: { expand_within_distance: { 2: 2000 } },
    },
    // The matrix only proposes orders, so it stops soon after it has joined two places.
    costmatrix: {
      min_iterations: 10,
      max_iterations: 50,
      check_reverse_connection: false,
      max_reserved_locations: 30,
    },
    // Room for searches grows when needed. By default each thread reserves gigabytes.
    max_reserved_labels_count_astar: 100_000,
    max_reserved_labels_count_bidir_astar: 100_000,
    max_reserved_labels_count_dijkstras: 100_000,
    max_reserved_labels_count_bidir_dijkstras: 20_000,
  },
  odin: {},
  meili: {
    mode: 'auto',
    customizable: [],
    default: {
      sigma_z: 4.07,
      gps_accuracy: 5,
      beta: 3,
      max_route_distance_factor: 5,
      max_route_time_factor: 5,
      max_search_radius: 100,
      breakage_distance: 2000,
      interpolation_distance: 10,
      search_radius: 50,
      geometry: false,
      route: true,
      turn_penalty_factor: 0,
    },
    grid: { size: 500, cache_size: 100240 },
  },
  service_limits: serviceLimits,
});
