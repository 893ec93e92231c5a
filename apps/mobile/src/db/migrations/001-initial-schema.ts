export const INITIAL_SCHEMA = `
CREATE TABLE reactions (
  id TEXT PRIMARY KEY,
  started_at INTEGER NOT NULL,
  severity INTEGER NOT NULL CHECK (severity BETWEEN 1 AND 5),
  duration_min INTEGER CHECK (duration_min BETWEEN 1 AND 10080),
  ongoing INTEGER NOT NULL CHECK (ongoing IN (0, 1)),
  location_label TEXT CHECK (length(location_label) <= 100),
  stress INTEGER CHECK (stress BETWEEN 0 AND 10),
  setting TEXT NOT NULL CHECK (setting IN ('indoor', 'outdoor', 'unknown')),
  notes TEXT NOT NULL CHECK (length(notes) <= 2000),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  in_backup INTEGER NOT NULL CHECK (in_backup IN (0, 1)),
  kind_mask INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  CHECK (ongoing = 0 OR duration_min IS NULL)
) STRICT;
CREATE INDEX reactions_by_start ON reactions (started_at, id, severity, kind_mask);
CREATE INDEX reactions_not_in_backup ON reactions (updated_at) WHERE in_backup = 0;

CREATE TABLE reaction_triggers (
  id INTEGER PRIMARY KEY,
  reaction_id TEXT NOT NULL REFERENCES reactions ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('food', 'pollen', 'medication', 'dander', 'dust', 'weather')),
  detail TEXT CHECK (length(detail) <= 100),
  UNIQUE (reaction_id, kind)
) STRICT;

CREATE TABLE reaction_trigger_names (
  reaction_id TEXT NOT NULL REFERENCES reactions ON DELETE CASCADE,
  kind TEXT NOT NULL,
  name_key TEXT NOT NULL,
  PRIMARY KEY (reaction_id, kind, name_key)
) STRICT, WITHOUT ROWID;

CREATE TABLE reaction_symptoms (
  id INTEGER PRIMARY KEY,
  reaction_id TEXT NOT NULL REFERENCES reactions ON DELETE CASCADE,
  kind TEXT NOT NULL
    CHECK (kind IN ('rash', 'itching', 'swelling', 'congestion', 'breathing_trouble')),
  UNIQUE (reaction_id, kind)
) STRICT;

CREATE TABLE reaction_reliefs (
  id INTEGER PRIMARY KEY,
  reaction_id TEXT NOT NULL REFERENCES reactions ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('medication', 'rest', 'removed_trigger')),
  medication_name TEXT CHECK (length(medication_name) <= 100),
  dose TEXT CHECK (length(dose) <= 100),
  CHECK (kind = 'medication' OR (medication_name IS NULL AND dose IS NULL))
) STRICT;
CREATE INDEX reaction_reliefs_by_reaction ON reaction_reliefs (reaction_id);

CREATE TABLE reaction_photos (
  id INTEGER PRIMARY KEY,
  reaction_id TEXT NOT NULL REFERENCES reactions ON DELETE CASCADE,
  file_name TEXT NOT NULL UNIQUE
) STRICT;
CREATE INDEX reaction_photos_by_reaction ON reaction_photos (reaction_id);

CREATE TABLE custom_fields (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  name_key TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('text', 'number', 'yes_no', 'choice')),
  choices TEXT CHECK (json_array_length(choices) >= 2),
  sort_order INTEGER NOT NULL,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  CHECK ((type = 'choice') = (choices IS NOT NULL))
) STRICT;
CREATE UNIQUE INDEX custom_fields_by_active_name ON custom_fields (name_key) WHERE archived = 0;

CREATE TABLE custom_values (
  id INTEGER PRIMARY KEY,
  reaction_id TEXT NOT NULL REFERENCES reactions ON DELETE CASCADE,
  field_id TEXT NOT NULL REFERENCES custom_fields,
  value TEXT NOT NULL CHECK (length(value) BETWEEN 1 AND 500),
  UNIQUE (reaction_id, field_id)
) STRICT;

-- reaction_id has no foreign key because the draft of a new reaction has no row in reactions.
CREATE TABLE reaction_drafts (
  reaction_id TEXT PRIMARY KEY,
  form_values TEXT NOT NULL CHECK (json_valid(form_values)),
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL CHECK (length(label) <= 60),
  time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
  weekdays TEXT NOT NULL CHECK (json_array_length(weekdays) BETWEEN 1 AND 7),
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  notification_ids TEXT NOT NULL CHECK (json_valid(notification_ids))
) STRICT;

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  product_id TEXT,
  expires_at INTEGER,
  checked_at INTEGER NOT NULL
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  disclaimer_accepted_at INTEGER,
  last_export_format TEXT NOT NULL CHECK (last_export_format IN ('pdf', 'csv', 'html', 'txt')),
  report_name TEXT NOT NULL CHECK (length(report_name) <= 100),
  reminder_time_zone TEXT,
  app_lock_enabled INTEGER NOT NULL CHECK (app_lock_enabled IN (0, 1)),
  last_backup_at INTEGER,
  backup_prompt_dismissed INTEGER NOT NULL CHECK (backup_prompt_dismissed IN (0, 1))
) STRICT;
`;
