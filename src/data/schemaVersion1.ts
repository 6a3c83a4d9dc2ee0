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

-- Derived from sessions by the two triggers below, so that Home and Progress read one row per day
-- and parse no JSON. There is no update trigger, since a stored session never changes.
CREATE TABLE daily_totals (
  profile_id    TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  local_date    TEXT NOT NULL,
  mode_id       TEXT NOT NULL,
  session_count INTEGER NOT NULL,
  max_n         INTEGER NOT NULL,
  n_sum         INTEGER NOT NULL,
  percent_sum   INTEGER NOT NULL,
  duration_ms   INTEGER NOT NULL,
  PRIMARY KEY (profile_id, local_date, mode_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE daily_stream_totals (
  profile_id   TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  mode_id      TEXT NOT NULL,
  stream       TEXT NOT NULL,
  local_date   TEXT NOT NULL,
  hits         INTEGER NOT NULL,
  misses       INTEGER NOT NULL,
  false_alarms INTEGER NOT NULL,
  PRIMARY KEY (profile_id, mode_id, stream, local_date)
) STRICT, WITHOUT ROWID;

-- A percentage rounds down. Adding 1e-9 first keeps 0.29 * 100, which is 28.999…, at 29.
CREATE TRIGGER add_session_to_totals AFTER INSERT ON sessions
BEGIN
  INSERT INTO daily_totals
  VALUES (new.profile_id, new.local_date, new.mode_id, 1, new.n, new.n,
          CAST(new.overall * 100 + 1e-9 AS INTEGER), new.duration_ms)
  ON CONFLICT DO UPDATE SET
    session_count = session_count + 1,
    max_n = max(max_n, excluded.max_n),
    n_sum = n_sum + excluded.n_sum,
    percent_sum = percent_sum + excluded.percent_sum,
    duration_ms = duration_ms + excluded.duration_ms;

  -- SQLite's grammar requires a WHERE clause between a SELECT and ON CONFLICT.
  INSERT INTO daily_stream_totals
  SELECT new.profile_id, new.mode_id, value ->> 'stream', new.local_date,
         value ->> 'hits', value ->> 'misses', value ->> 'falseAlarms'
  FROM json_each(new.per_stream) WHERE true
  ON CONFLICT DO UPDATE SET
    hits = hits + excluded.hits,
    misses = misses + excluded.misses,
    false_alarms = false_alarms + excluded.false_alarms;
END;

-- Recomputes the day, because a maximum cannot be decremented. The WHEN clause skips the sessions
-- of a deleted profile, whose totals the cascade deletes.
CREATE TRIGGER remove_session_from_totals AFTER DELETE ON sessions
WHEN EXISTS (SELECT 1 FROM profiles WHERE id = old.profile_id)
BEGIN
  DELETE FROM daily_totals
  WHERE profile_id = old.profile_id AND mode_id = old.mode_id AND local_date = old.local_date;

  INSERT INTO daily_totals
  SELECT profile_id, local_date, mode_id, count(*), max(n), sum(n),
         sum(CAST(overall * 100 + 1e-9 AS INTEGER)), sum(duration_ms)
  FROM sessions
  WHERE profile_id = old.profile_id AND mode_id = old.mode_id AND local_date = old.local_date
  GROUP BY local_date;

  DELETE FROM daily_stream_totals
  WHERE profile_id = old.profile_id AND mode_id = old.mode_id AND local_date = old.local_date
    AND stream IN (SELECT value ->> 'stream' FROM json_each(old.per_stream));

  INSERT INTO daily_stream_totals
  SELECT profile_id, mode_id, value ->> 'stream' AS stream, local_date,
         sum(value ->> 'hits'), sum(value ->> 'misses'), sum(value ->> 'falseAlarms')
  FROM sessions, json_each(per_stream)
  WHERE profile_id = old.profile_id AND mode_id = old.mode_id AND local_date = old.local_date
  GROUP BY stream;
END;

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
