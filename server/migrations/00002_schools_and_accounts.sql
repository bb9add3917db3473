-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- unaccent() is only STABLE, and generated columns and indexes need an IMMUTABLE function.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(public.unaccent('public.unaccent', value));

CREATE TABLE schools (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text COLLATE "es-x-icu" NOT NULL,
  shop_enabled boolean NOT NULL,
  phone text,
  email text
);
CREATE UNIQUE INDEX schools_name_key ON schools (normalize_search_text(name));

-- A school year is identified by the calendar year in which it starts.
CREATE TABLE school_years (
  start_year integer PRIMARY KEY,
  status text NOT NULL CHECK (status IN ('draft', 'current', 'past'))
);
CREATE UNIQUE INDEX school_years_status_key ON school_years (status) WHERE status <> 'past';

CREATE VIEW current_school_year AS SELECT start_year FROM school_years WHERE status = 'current';

CREATE TABLE year_groups (
  name text PRIMARY KEY,
  position integer NOT NULL UNIQUE DEFERRABLE INITIALLY DEFERRED
);
INSERT INTO year_groups (name, position)
SELECT * FROM unnest(ARRAY[
  'Infant 1', 'Infant 2', 'Infant 3',
  'Primary 1', 'Primary 2', 'Primary 3', 'Primary 4', 'Primary 5', 'Primary 6',
  'ESO 1', 'ESO 2', 'ESO 3', 'ESO 4', 'Bachillerato 1', 'Bachillerato 2'
]) WITH ORDINALITY;

-- Parents and staff users share this table, because an email identifies one account with one role.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role text NOT NULL CHECK (role IN ('parent', 'shop', 'admin')),
  full_name text COLLATE "es-x-icu" NOT NULL,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  phone text,
  school_id uuid REFERENCES schools,
  language text NOT NULL CHECK (language IN ('en', 'es')),
  password_hash text,
  muted_mail_categories text[] NOT NULL DEFAULT '{}',
  invited_at timestamptz,
  deactivated_at timestamptz,
  search_text text GENERATED ALWAYS AS (normalize_search_text(full_name || ' ' || email)) STORED,
  CHECK ((role = 'shop') = (school_id IS NOT NULL))
);
CREATE INDEX accounts_role_index ON accounts (role, full_name, id);
CREATE INDEX accounts_search_index ON accounts USING gin (search_text gin_trgm_ops);

-- One row, created at first start, so that every replica signs tokens with the same secret.
CREATE TABLE signing_keys (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  secret text NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts,
  -- The generation of the last refresh token used; earlier generations are revoked.
  refresh_generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_index ON sessions (account_id);

CREATE TABLE password_links (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  expires_at timestamptz NOT NULL
);
CREATE INDEX password_links_account_index ON password_links (account_id);

CREATE TABLE rate_limit_counters (
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  parent_id uuid NOT NULL REFERENCES accounts,
  line1 text NOT NULL,
  line2 text,
  city text NOT NULL,
  postcode text NOT NULL CHECK (postcode ~ '^[0-9]{5}$'),
  province text NOT NULL,
  recipient_name text,
  phone text,
  is_default boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX addresses_parent_index ON addresses (parent_id);
CREATE UNIQUE INDEX addresses_default_key ON addresses (parent_id) WHERE is_default;

CREATE TABLE pupils (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_id uuid NOT NULL REFERENCES schools,
  year_group text NOT NULL REFERENCES year_groups ON UPDATE CASCADE,
  full_name text COLLATE "es-x-icu" NOT NULL,
  external_id text UNIQUE,
  -- True once the pupil has left the group; orders and licences stay readable.
  archived boolean NOT NULL DEFAULT false,
  search_text text GENERATED ALWAYS AS (normalize_search_text(full_name)) STORED
);
CREATE INDEX pupils_school_index ON pupils (school_id, year_group);
CREATE INDEX pupils_name_index ON pupils (full_name, id);
CREATE INDEX pupils_search_index ON pupils USING gin (search_text gin_trgm_ops);

CREATE TABLE pupil_parents (
  pupil_id uuid NOT NULL REFERENCES pupils,
  parent_id uuid NOT NULL REFERENCES accounts,
  PRIMARY KEY (parent_id, pupil_id)
);
CREATE INDEX pupil_parents_pupil_index ON pupil_parents (pupil_id);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts,
  category text NOT NULL CHECK (category IN ('orders', 'licences', 'activities')),
  kind text NOT NULL,
  params jsonb NOT NULL,
  app_path text NOT NULL,
  read_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_account_index ON notifications (account_id, created_at DESC, id DESC);

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  params jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE UNIQUE INDEX alerts_open_key ON alerts (kind, subject_id) WHERE resolved_at IS NULL;
