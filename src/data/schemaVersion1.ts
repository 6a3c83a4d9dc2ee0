export const SCHEMA_VERSION_1 = `
CREATE TABLE profiles (
  id          TEXT PRIMARY KEY,
  name        TEXT NOT NULL UNIQUE COLLATE NOCASE CHECK (length(name) BETWEEN 1 AND 30),
  mode_id     TEXT NOT NULL,
  current_n   INTEGER NOT NULL CHECK (current_n BETWEEN 1 AND 12),
  adaptive    INTEGER NOT NULL CHECK (adaptive IN (0, 1)),
  settings    TEXT NOT NULL CHECK (json_valid(settings)),
  fail_streak INTEGER NOT NULL CHECK (fail_streak BETWEEN 0 AND 2),
  created_at  TEXT NOT NULL
) STRICT;

-- session_key stands for the 36-character id in every trial row.
CREATE TABLE sessions (
  session_key  INTEGER PRIMARY KEY,
  id           TEXT NOT NULL UNIQUE,
  profile_id   TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  mode_id      TEXT NOT NULL,
  n            INTEGER NOT NULL CHECK (n BETWEEN 1 AND 12),
  trial_count  INTEGER NOT NULL CHECK (trial_count > n),
  started_at   TEXT NOT NULL,
  local_date   TEXT NOT NULL CHECK (local_date IS date(local_date)),
  duration_ms  INTEGER NOT NULL CHECK (duration_ms >= 0),
  settings     TEXT NOT NULL CHECK (json_valid(settings)),
  per_stream   TEXT NOT NULL CHECK (json_valid(per_stream)),
  overall      REAL NOT NULL CHECK (overall BETWEEN 0 AND 1),
  level_change INTEGER NOT NULL CHECK (level_change IN (-1, 0, 1)),
  source       TEXT NOT NULL CHECK (source IN ('local', 'imported'))
) STRICT;

CREATE INDEX sessions_by_date ON sessions (local_date, started_at);
CREATE INDEX sessions_by_mode ON sessions (mode_id, local_date, started_at);
CREATE INDEX sessions_by_profile ON sessions (profile_id, local_date, started_at);
CREATE INDEX sessions_by_profile_and_mode ON sessions (profile_id, mode_id, local_date, started_at);

CREATE TABLE trials (
  session_key INTEGER NOT NULL REFERENCES sessions (session_key) ON DELETE CASCADE,
  trial_index INTEGER NOT NULL CHECK (trial_index >= 0),
  stimuli     TEXT NOT NULL,
  targets     TEXT NOT NULL,
  responses   TEXT NOT NULL,
  response_ms TEXT NOT NULL,
  answer      INTEGER,
  PRIMARY KEY (session_key, trial_index)
) STRICT, WITHOUT ROWID;

CREATE TABLE reminder (
  id               INTEGER PRIMARY KEY CHECK (id = 1),
  enabled          INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  time             TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
  weekdays         TEXT NOT NULL CHECK (NOT enabled OR json_array_length(weekdays) > 0),
  notification_ids TEXT NOT NULL CHECK (json_valid(notification_ids))
) STRICT;

CREATE TABLE entitlement (
  id             INTEGER PRIMARY KEY CHECK (id = 1),
  premium        INTEGER NOT NULL CHECK (premium IN (0, 1)),
  product_id     TEXT NOT NULL,
  transaction_id TEXT NOT NULL,
  verified_at    TEXT NOT NULL
) STRICT;

CREATE TABLE preferences (
  name  TEXT PRIMARY KEY,
  value TEXT NOT NULL CHECK (json_valid(value))
) STRICT;
`;
