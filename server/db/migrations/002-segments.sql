CREATE TABLE segments (
  id text PRIMARY KEY,
  -- False once a newer import has dropped it. Saved routes still find it by id; searches do not.
  offered boolean NOT NULL DEFAULT true,
  score integer NOT NULL CHECK (score BETWEEN 0 AND 100),
  length_m integer NOT NULL CHECK (length_m >= 0),
  -- The order of search results in one number, lowest first: by score, then length, then a hash of
  -- the id. It stays under 2^53, because an index hands its distances over as doubles.
  rank bigint GENERATED ALWAYS AS (
    ((100 - score)::bigint << 44)
    + ((65535 - least(length_m, 65535))::bigint << 28)
    + ('x' || left(md5(id), 7))::bit(28)::bigint
  ) STORED,
  curve_count integer NOT NULL,
  centroid_lat double precision NOT NULL,
  centroid_lng double precision NOT NULL,
  one_way boolean NOT NULL,
  surface_unknown boolean NOT NULL,
  sample boolean NOT NULL,
  seasonal text,
  name text NOT NULL,
  country_code text NOT NULL,
  road_segment_ids text[] NOT NULL,
  geom geometry(LineString, 4326) NOT NULL
);

-- Each page of this index knows its box and its best rank, so `ORDER BY rank <-> 0` finds the best
-- roads in a box without reading the rest.
CREATE INDEX segments_ranked ON segments USING gist (geom, rank, length_m) WHERE offered;
