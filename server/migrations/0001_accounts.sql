-- Up Migration

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'editor')),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  requested_at timestamptz,
  code_hash bytea,
  expires_at timestamptz,
  -- Failures against the current code.
  attempt_count integer NOT NULL DEFAULT 0,
  -- Failures against any code, until failure_reset_at.
  failure_count integer NOT NULL DEFAULT 0,
  failure_reset_at timestamptz
);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  hit_count integer NOT NULL,
  reset_at timestamptz NOT NULL
);
