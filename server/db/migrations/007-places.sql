-- On this map, what is nearest is also nearest on the ground.
CREATE FUNCTION mercator_point(lng double precision, lat double precision) RETURNS point
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT point(lng, degrees(asinh(tand(greatest(-89, least(89, lat))))))
$$;

-- Finds the nearest town, fuel, food or lodging.
CREATE INDEX places_by_position ON places USING gist (mercator_point(lng, lat))
WHERE kind <> 'street';

-- Search has more short forms, and the keys of an earlier import must use them too.
WITH short_forms (word, short) AS (
  VALUES
    ('doctor', 'dr'), ('doktor', 'dr'),
    ('docteur', 'dr'), ('piazza', 'pl'), ('ploshchad', 'pl'), ('professor', 'prof'),
    ('professeur', 'prof'), ('profesor', 'prof'), ('general', 'gen'), ('burgermeister', 'bgm'),
    ('ru', 'r'), ('rua', 'r'), ('chemin', 'ch'), ('viale', 'vle'), ('passeig', 'pg'),
    ('paseo', 'pg'), ('ulitsa', 'ul'), ('ulica', 'ul'), ('vulitsya', 'vul'), ('prosp', 'pr'),
    ('prospekt', 'pr'), ('pereulok', 'per'), ('naberezhnaya', 'nab'), ('shosse', 'sh')
)
UPDATE place_keys SET key = (
  SELECT string_agg(coalesce(short, word), ' ' ORDER BY position)
  FROM unnest(string_to_array(key, ' ')) WITH ORDINALITY AS words (word, position)
  LEFT JOIN short_forms USING (word)
)
WHERE key ~ (SELECT '\m(' || string_agg(word, '|') || ') ' FROM short_forms);
