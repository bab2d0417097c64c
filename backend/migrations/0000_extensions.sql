CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
-- A generated column may only call immutable functions, and array_to_string is not marked as one.
CREATE FUNCTION joined_tags(tags text[]) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN array_to_string(tags, ' ');
