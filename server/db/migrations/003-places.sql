-- Towns, passes and streets. A street has one row for each town that it runs through.
CREATE TABLE places (
  id integer PRIMARY KEY,
  place_id text NOT NULL,
  kind text NOT NULL,
  name text NOT NULL,
  -- The town that a street is in, or that a village or pass is near.
  town text,
  region text,
  country text,
  importance double precision NOT NULL,
  lng double precision NOT NULL,
  lat double precision NOT NULL,
  -- The first zoom at which the base map shows the name. Null for streets.
  label_zoom smallint,
  -- A street's house numbers: {"12a": ["12 A", lng, lat]}.
  numbers jsonb
);
CREATE INDEX places_by_label ON places (label_zoom, lng, lat) WHERE label_zoom IS NOT NULL;

-- Each name of a place from each of its words on, so that a search is a range of a B-tree.
CREATE TABLE place_keys (
  key text COLLATE "C" NOT NULL,
  is_inner boolean NOT NULL,
  -- Streets are kept apart from towns and passes, which they would crowd out.
  tier smallint NOT NULL,
  -- A square of the tier's grid, so that the nearest of a million Main Streets is found at once.
  cell integer NOT NULL,
  place integer NOT NULL,
  importance real NOT NULL,
  lng real NOT NULL,
  lat real NOT NULL
);
CREATE INDEX place_keys_by_tier ON place_keys (tier, key);
CREATE INDEX place_keys_by_cell ON place_keys (cell, key);

-- The base map's roads and water, as vector tiles.
CREATE TABLE map_tiles (
  z smallint,
  x integer,
  y integer,
  layers bytea NOT NULL,
  PRIMARY KEY (z, x, y)
);
