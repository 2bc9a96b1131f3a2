/** Step n takes the schema from version n to n + 1. A released step never changes. */
export const MIGRATIONS = [
  `CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    name TEXT,
    host TEXT NOT NULL,
    port INTEGER NOT NULL,
    unitId INTEGER NOT NULL,
    timeoutMs INTEGER,
    pauseMs INTEGER NOT NULL,
    kind TEXT NOT NULL,
    sunspecBase INTEGER,
    manufacturer TEXT,
    modelName TEXT,
    serial TEXT,
    firmware TEXT,
    models TEXT NOT NULL,
    partial TEXT NOT NULL,
    lastSeen INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  );
  CREATE TABLE writeLog (
    id TEXT PRIMARY KEY,
    deviceId TEXT NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    "table" TEXT NOT NULL,
    address INTEGER NOT NULL,
    point TEXT,
    oldValue TEXT NOT NULL,
    newValue TEXT NOT NULL,
    result TEXT NOT NULL,
    outcome TEXT NOT NULL,
    readBack TEXT,
    at INTEGER NOT NULL
  );
  CREATE INDEX writeLogByDevice ON writeLog (deviceId);
  CREATE TABLE customModels (
    id INTEGER PRIMARY KEY,
    label TEXT NOT NULL,
    definition TEXT NOT NULL,
    importedAt INTEGER NOT NULL
  );
  CREATE TABLE preferences (
    id TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );`,
  // In schema 1 a device's timeout was the longer of its own and the default.
  `ALTER TABLE devices ADD framing TEXT NOT NULL DEFAULT 'tcp';
  ALTER TABLE devices ADD writeFunction INTEGER NOT NULL DEFAULT 6;
  ALTER TABLE writeLog ADD words TEXT;
  ALTER TABLE writeLog ADD functionCode INTEGER;
  ALTER TABLE writeLog ADD isAcknowledged INTEGER;
  ALTER TABLE writeLog ADD fault TEXT;
  ALTER TABLE writeLog ADD stop TEXT;
  UPDATE devices SET timeoutMs = max(coalesce(timeoutMs, 0), coalesce(
    (SELECT timeoutMs FROM (
      SELECT iif(json_valid(value), value ->> 'timeoutMs', NULL) AS timeoutMs
      FROM preferences WHERE id = 'settings'
    ) WHERE typeof(timeoutMs) = 'integer' AND timeoutMs BETWEEN 100 AND 10000),
    1000
  ));
  CREATE TABLE damagedRows (
    cells TEXT PRIMARY KEY,
    "table" TEXT NOT NULL,
    isDismissed INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    name TEXT,
    isCurrent INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO sites VALUES ('first', NULL, 1);
  ALTER TABLE devices ADD siteId TEXT NOT NULL DEFAULT 'first' REFERENCES sites (id) ON DELETE CASCADE;
  CREATE INDEX devicesBySite ON devices (siteId);
  ALTER TABLE devices ADD wordOrder TEXT;
  ALTER TABLE devices ADD lastRequest TEXT;
  ALTER TABLE devices ADD map TEXT;
  ALTER TABLE devices ADD recognition TEXT NOT NULL DEFAULT 'new';
  CREATE TABLE summaries (
    id TEXT PRIMARY KEY REFERENCES devices (id) ON DELETE CASCADE,
    summary TEXT NOT NULL,
    isPaused INTEGER NOT NULL
  );
  CREATE TABLE namedValues (
    id TEXT PRIMARY KEY REFERENCES devices (id) ON DELETE CASCADE,
    "rows" TEXT NOT NULL
  );
  CREATE TABLE customMaps (
    id TEXT PRIMARY KEY,
    "rows" TEXT NOT NULL,
    importedAt INTEGER NOT NULL
  );`,
  `ALTER TABLE writeLog ADD oldWords TEXT;
  ALTER TABLE writeLog ADD planId TEXT;
  ALTER TABLE devices ADD fingerprint TEXT;
  CREATE TABLE powerLimits (
    id TEXT PRIMARY KEY REFERENCES devices (id) ON DELETE CASCADE,
    limits TEXT NOT NULL
  );
  ALTER TABLE summaries ADD failure TEXT NOT NULL DEFAULT 'null';
  CREATE TABLE events (
    id TEXT PRIMARY KEY,
    deviceId TEXT NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    event TEXT NOT NULL
  );
  CREATE INDEX eventsByDevice ON events (deviceId, kind, startedAt);
  CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    deviceId TEXT NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    watchedFrom INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    role TEXT NOT NULL,
    points TEXT NOT NULL,
    samples TEXT NOT NULL
  );
  CREATE INDEX recordingsByDevice ON recordings (deviceId, watchedFrom, endedAt);
  CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    deviceId TEXT NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    day TEXT NOT NULL,
    energy TEXT,
    energyAt INTEGER,
    firmware TEXT,
    hasBattery INTEGER NOT NULL
  );
  CREATE INDEX visitsByDevice ON visits (deviceId, day);
  INSERT OR IGNORE INTO visits
    SELECT id || ' ' || day, id, day, NULL, NULL, firmware, 0
    FROM (SELECT id, firmware, date(lastSeen / 1000, 'unixepoch', 'localtime') AS day FROM devices);
  CREATE TABLE visitNotes (
    id TEXT PRIMARY KEY REFERENCES sites (id) ON DELETE CASCADE,
    day TEXT NOT NULL,
    note TEXT NOT NULL
  );`,
];
