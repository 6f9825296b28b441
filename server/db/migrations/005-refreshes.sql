-- How the map's tables and tiles were made. `twisty start` builds an older format again.
ALTER TABLE current_tiles ADD format integer NOT NULL DEFAULT 1;

-- A download's user, password and query may be secrets. A digest of the whole address still tells
-- `twisty start` that it has been fetched.
ALTER TABLE regions ADD url_digest text;
UPDATE regions SET
  url_digest = encode(sha256(convert_to(source, 'UTF8')), 'hex'),
  source = regexp_replace(regexp_replace(source, '[?#].*', ''), '://[^/]*@', '://')
WHERE source ~* '^https?://';
-- An update leaves the old rows in the table's file.
CLUSTER regions USING regions_pkey;

-- Extracts whose place a newer one took, so that naming one again never undoes the refresh.
CREATE TABLE replaced_extracts (
  id text PRIMARY KEY,
  url_digest text
);
