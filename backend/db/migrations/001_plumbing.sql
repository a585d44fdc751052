create extension if not exists btree_gin;
create extension if not exists btree_gist;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Removes case and accents, and straightens the curly apostrophe of iOS keyboards. Searched columns
-- store the result, because LIKE on it is several times faster than ILIKE on the original.
create function fold_text(input text) returns text language sql immutable strict parallel safe
  return lower(unaccent('unaccent', input));

-- Sorts unit 2 before unit 10.
create collation natural_order (provider = icu, locale = 'en-u-kn-true');

create table rate_limits (
  key_hash text primary key,
  used integer not null,
  resets_at timestamptz not null
);

create table stored_answers (
  user_id uuid not null,
  key_hash text not null,
  request_hash text not null,
  status integer,
  body json,
  created_at timestamptz not null,
  primary key (user_id, key_hash)
);
create index on stored_answers (created_at);
