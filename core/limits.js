// Limits that both the app and the server enforce.

export const MAX_SEARCH_RESULTS = 100;
export const MAX_EXACT_TOTAL = 1000;
export const MAX_IDS_PER_LOOKUP = 100;

export const MAX_PICKS = 25;
export const MAX_STOPS = 10;
/** The origin, an entry and an exit per pick, the stops, and the destination. */
export const MAX_WAYPOINTS = 2 * MAX_PICKS + MAX_STOPS + 2;
export const MIN_RIDE_HOURS = 1;
export const MAX_RIDE_HOURS = 8;
export const MAX_SUGGEST_PAGE = 5;
export const MIN_ONE_WAY_GAP_M = 200;
export const MAX_DISTANCE_TO_ROAD_M = 2000;
export const MAX_WAITING_BUILDS = 100;
export const MAX_BUILD_WAIT_S = 20;
export const MAX_BUILD_S = 20;

export const MAX_ROUTE_NAME_LENGTH = 60;
export const MAX_SEGMENT_ID_LENGTH = 64;
export const MAX_PLACE_TEXT_LENGTH = 200;
/** A pasted map link is far longer than any name. */
export const MAX_PLACE_QUERY_LENGTH = 4000;

export const MAX_SHARED_BYTES = 256 * 1024;

/** The origin, each pick's midpoint, the stops and the destination. */
export const MAX_FORECAST_POINTS = MAX_PICKS + MAX_STOPS + 2;
export const MAX_FORECAST_DAYS_AHEAD = 14;

export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_FEEDBACK_LOG_LENGTH = 20000;
