CREATE TABLE devices (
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
  , framing TEXT NOT NULL DEFAULT 'tcp', writeFunction INTEGER NOT NULL DEFAULT 6, siteId TEXT NOT NULL DEFAULT 'first' REFERENCES sites (id) ON DELETE CASCADE, wordOrder TEXT, lastRequest TEXT, map TEXT, recognition TEXT NOT NULL DEFAULT 'new');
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
  , words TEXT, functionCode INTEGER, isAcknowledged INTEGER, fault TEXT, stop TEXT);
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
  );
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
CREATE INDEX devicesBySite ON devices (siteId);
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
  );
INSERT INTO devices VALUES ('975f8d88-7f1b-49f2-9e23-bf70f2273855', 'O''Brien’s "barn"', '10.0.0.5', 502, 1, 1000, 0, 'sunspec', 40000, 'Acme', 'S5', 'A1001', '1.2', '[{"id":1,"address":40002,"length":66,"title":"Acme S5"},{"id":64900,"address":40070,"length":1},{"id":103,"address":40073,"length":50},{"id":123,"address":40125,"length":24}]', 'null', 1799240454701, 1799240454701, 'tcp', 16, 'first', NULL, NULL, NULL, 'new');
INSERT INTO devices VALUES ('7a893758-59fe-4dc8-91a5-f28046a8bd76', NULL, '10.0.0.9', 502, 1, 1000, 0, 'modbus', NULL, NULL, NULL, NULL, NULL, '[]', 'null', 1799240461081, 1799240461081, 'tcp', 6, 'first', 'low-first', 'holding|int32|12|2', NULL, 'asked');
INSERT INTO devices VALUES ('3633787b-daa5-4ae5-9cbd-b82c0261579d', NULL, '10.0.0.5', 502, 1, 1000, 0, 'modbus', NULL, 'Sungrow', 'SH10RT', 'A2200000001', NULL, '[]', 'null', 1799240467781, 1799240467781, 'rtu', 6, '742a4096-e6ec-48ef-8853-b2ad3e39d402', NULL, NULL, 'sungrow-sh', 'new');
INSERT INTO writeLog VALUES ('d4612f10-0e6a-4731-a0f7-68eeaac5f10e', '975f8d88-7f1b-49f2-9e23-bf70f2273855', 'holding', 40130, '123.WMaxLimPct', '100.00 % WMax', '50.00 % WMax', 'error', 'refused', '100.00 % WMax', 1799240455921, '0x1388', 6, 0, '{"kind":"exception","code":1}', NULL);
INSERT INTO writeLog VALUES ('1832473b-6f97-44e5-aed6-edb17094132d', '975f8d88-7f1b-49f2-9e23-bf70f2273855', 'holding', 40130, '123.WMaxLimPct', '100.00 % WMax', '50.00 % WMax', 'ok', 'stored', '50.00 % WMax', 1799240457961, '0x1388', 16, 1, NULL, NULL);
INSERT INTO customModels VALUES (64900, 'Cabinet', '{"id":64900,"name":"model_64900","label":"Cabinet","points":[{"name":"Tmp","label":null,"type":"int16","size":1,"sf":-1,"units":"C","access":"R","symbols":null}],"groups":[]}', 1799240461441);
INSERT INTO preferences VALUES ('entitlement', '{"plus":true,"purchaseId":"local","unlockToken":"local-plus","verifiedAt":1799240454661}');
INSERT INTO preferences VALUES ('modelView', '{"isPolling":true,"hidesUnimplemented":false,"searches":{"123":"limit"}}');
INSERT INTO preferences VALUES ('settings', '{"port":502,"unitId":1,"timeoutMs":1000,"concurrency":16,"pollIntervalMs":5000,"appearance":"dark"}');
INSERT INTO sites VALUES ('first', NULL, 0);
INSERT INTO sites VALUES ('742a4096-e6ec-48ef-8853-b2ad3e39d402', 'Mill Lane', 1);
INSERT INTO summaries VALUES ('975f8d88-7f1b-49f2-9e23-bf70f2273855', '{"role":"inverter","figure":123.4,"state":null,"alarms":[],"readAt":1799240461021}', 1);
INSERT INTO summaries VALUES ('7a893758-59fe-4dc8-91a5-f28046a8bd76', 'null', 0);
INSERT INTO summaries VALUES ('3633787b-daa5-4ae5-9cbd-b82c0261579d', '{"role":"inverter","figure":5082,"state":"producing","alarms":[],"readAt":1799240470331}', 0);
INSERT INTO namedValues VALUES ('7a893758-59fe-4dc8-91a5-f28046a8bd76', '[{"name":"Heater","table":"holding","address":12,"type":"int32","order":"low-first","multiplier":"0.1","unit":"W","role":null,"notes":""}]');
INSERT INTO customMaps VALUES ('boiler', '[{"name":"Tank","table":"holding","address":10,"type":"int16","order":"high-first","multiplier":"0.1","unit":"°C","role":null,"notes":""}]', 1799240461461);
PRAGMA user_version = 2;
