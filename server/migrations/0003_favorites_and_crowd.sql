-- Up Migration

-- One row per heart. A removed row is a tombstone: it stops a late PUT from restoring the heart.
CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  heart_id uuid NOT NULL,
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, heart_id)
);
CREATE INDEX ON favorites (place_id, user_id);

CREATE TABLE crowd_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  level integer NOT NULL CHECK (level BETWEEN 1 AND 3),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON crowd_reports (place_id, created_at);
CREATE INDEX ON crowd_reports (created_at) INCLUDE (place_id, level);
