-- Up Migration

-- Every *_at column holds milliseconds since the epoch, as the API does.

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  trial_started_at bigint NOT NULL
);

CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  expires_at bigint NOT NULL,
  PRIMARY KEY (user_id, token_hash)
);

CREATE TABLE reset_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at bigint NOT NULL,
  remaining_attempts integer NOT NULL
);

CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  sync_cursor bigint NOT NULL,
  -- By the device's clock.
  updated_at bigint NOT NULL,
  -- When the tombstone arrived, by the server's clock. Null for a live record.
  deleted_at bigint,
  -- The job of a labour entry, material line or attachment. It may not have arrived yet.
  job_id text COLLATE "C",
  -- Set while the server holds the attachment's file.
  remote_key text,
  -- json, not jsonb: the body is only written and read whole.
  body json NOT NULL,
  body_bytes integer NOT NULL GENERATED ALWAYS AS (octet_length(body::text)) STORED,
  PRIMARY KEY (user_id, entity, id)
);

CREATE UNIQUE INDEX records_by_cursor ON records (user_id, sync_cursor);
CREATE INDEX records_by_remote_key ON records (user_id, remote_key) WHERE remote_key IS NOT NULL;

-- Deleted accounts whose files may still be on disk.
CREATE TABLE deleted_users (user_id uuid PRIMARY KEY);

-- The columns that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE database_generation (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  generation uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO database_generation DEFAULT VALUES;
