-- Some hosts put a download's token among the folders of its address, or after a semicolon.
UPDATE regions SET source = regexp_replace(
  regexp_replace(source, '^([^/]*//[^/]*)/.*/', '\1/…/'), ';[^/]*$', ''
) WHERE source ~* '^https?://';
-- An update leaves the old rows in the table's file.
CLUSTER regions USING regions_pkey;
