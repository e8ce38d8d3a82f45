-- Up Migration

-- One row. Every catalog write advances it first, so updated_at follows commit order.
CREATE TABLE catalog_clock (
  singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
  updated_at timestamptz(3) NOT NULL
);
INSERT INTO catalog_clock (updated_at) VALUES ('epoch');

CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

CREATE TABLE places (
  id uuid PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('trail', 'park', 'beach', 'experience')),
  name text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 80),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 4000),
  region text CHECK (region IN ('north', 'haifa', 'center', 'jerusalem', 'south', 'eilat')),
  seasons text[] NOT NULL DEFAULT '{}' CHECK (seasons <@ '{winter,spring,summer,autumn}'),
  activity_types text[] NOT NULL DEFAULT '{}',
  tags text[] NOT NULL DEFAULT '{}' CHECK (tags <@ '{water,dogs,stroller,loop,challenging,spring}'),
  lat latitude,
  lng longitude,
  trailhead_lat latitude,
  trailhead_lng longitude,
  address text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'unpublished')),
  created_by uuid REFERENCES profiles ON DELETE SET NULL,
  updated_at timestamptz(3) NOT NULL,
  -- Unlike updated_at, not advanced by uploads or status changes. Detects stale saves.
  fields_saved_at timestamptz(3) NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK ((trailhead_lat IS NULL) = (trailhead_lng IS NULL))
);

CREATE TABLE check_results (
  place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
  difficulty text NOT NULL CHECK (difficulty IN ('easy', 'moderate', 'hard')),
  shade text NOT NULL CHECK (shade IN ('none', 'partial', 'full')),
  duration_min integer NOT NULL CHECK (duration_min BETWEEN 10 AND 720),
  stroller_accessible boolean NOT NULL,
  checked_at date,
  checked_by uuid REFERENCES profiles ON DELETE SET NULL
);

CREATE TABLE trail_info (
  place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
  length_km numeric NOT NULL CHECK (length_km BETWEEN 0.1 AND 50),
  is_loop boolean NOT NULL
);

CREATE TABLE park_info (
  place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
  facilities text[] NOT NULL
    CHECK (facilities <@ '{playground,fitness,toilets,water_fountain,lawn,shade_structure}'),
  cleanliness integer NOT NULL CHECK (cleanliness BETWEEN 1 AND 5),
  barbecue_allowed boolean NOT NULL
);

CREATE TABLE venue_info (
  place_id uuid PRIMARY KEY REFERENCES places ON DELETE CASCADE,
  opening_hours jsonb NOT NULL CHECK (
    jsonb_typeof(opening_hours) = 'array'
    AND NOT opening_hours @? '$[*].day ? (@ < 0 || @ > 6)'
  ),
  cost_nis numeric CHECK (cost_nis >= 0),
  tips text[] NOT NULL CHECK (cardinality(tips) <= 10)
);

CREATE TABLE media (
  id uuid PRIMARY KEY,
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('photo', 'audio')),
  -- The files are in MEDIA_DIR/<storage_key>/; file_name is the main one.
  storage_key text NOT NULL UNIQUE,
  file_name text NOT NULL,
  size_bytes integer NOT NULL,
  thumbnail_size_bytes integer CHECK ((thumbnail_size_bytes IS NOT NULL) = (kind = 'photo')),
  duration_sec integer CHECK ((duration_sec IS NOT NULL) = (kind = 'audio')),
  title text NOT NULL,
  sort_order integer NOT NULL
);
CREATE INDEX ON media (place_id);
