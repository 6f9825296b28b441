CREATE EXTENSION IF NOT EXISTS postgis;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- One row per imported extract. The id is the start of the file's SHA-256.
CREATE TABLE regions (
  id text PRIMARY KEY,
  position integer NOT NULL,
  name text NOT NULL,
  source text NOT NULL,
  bbox double precision[], -- Round its segments; null if it has none.
  segment_count integer NOT NULL,
  sample boolean NOT NULL
);

-- The folder of routing tiles that matches the stored segments. It changes in the same commit as they do.
CREATE TABLE current_tiles (
  single_row boolean PRIMARY KEY DEFAULT true CHECK (single_row),
  name text NOT NULL
);
