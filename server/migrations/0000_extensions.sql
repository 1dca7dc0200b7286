CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
-- Text as the search compares it: words in lower case, each after a space, with no accents, and
-- with ae, oe and ue as a, o and u, so that Müller, Mueller and Muller are one name.
CREATE OR REPLACE FUNCTION searchable(typed text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ' ' || replace(replace(replace(replace(
  translate(
    lower(regexp_replace(normalize(typed, NFKD), '[\u0300-\u036f''’`´]', '', 'g')),
    'łŁøØđĐıæÆœŒ-‐–—.,/()"&@_+', 'llooddiaaoo              '),
  'ß', 'ss'), 'ae', 'a'), 'oe', 'o'), 'ue', 'u');
