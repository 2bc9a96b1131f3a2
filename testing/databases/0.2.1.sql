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
INSERT INTO devices VALUES ('18f9116c-2142-41d9-80ad-52a94a77ded8', 'Barn roof', '10.0.0.5', 502, 1, 1000, 0, 'sunspec', 40000, 'Acme', 'S5', 'A1001', '1.2', '[{"id":1,"address":40002,"length":66,"title":"Acme S5"},{"id":103,"address":40070,"length":50},{"id":123,"address":40122,"length":24}]', 'null', 1799267036355, 1799267036355, 'tcp', 6, 'first', NULL, NULL, NULL, 'new');
INSERT INTO devices VALUES ('e65e9e9c-851d-41ee-9097-26367b7582e6', 'Grid meter', '10.0.0.5', 502, 2, 1000, 0, 'modbus', NULL, 'Eastron', 'SDM630', '21000001', NULL, '[]', 'null', 1799267040655, 1799267040655, 'tcp', 6, 'first', NULL, NULL, 'eastron-sdm630', 'new');
INSERT INTO devices VALUES ('3ba8c674-928a-42c1-b694-f1d2ae201ecb', NULL, '10.0.0.6', 502, 1, 1000, 0, 'modbus', NULL, 'Huawei', 'SUN2000-10KTL-M1', 'HV2100000001', 'V100R001', '[]', 'null', 1799267042735, 1799267042735, 'tcp', 6, 'first', NULL, NULL, 'huawei-sun2000', 'new');
INSERT INTO devices VALUES ('76b77514-276b-43aa-bceb-fb989b08675f', 'Heater', '10.0.0.7', 502, 1, 1000, 0, 'modbus', NULL, 'Acme', 'Heater 3', NULL, 'r12', '[]', 'null', 1799267043275, 1799267043275, 'tcp', 6, 'first', NULL, 'holding|uint16|10|1', NULL, 'asked');
INSERT INTO devices VALUES ('cb4299e5-e2fd-43d1-8e0b-4e7a6d82ca7e', NULL, '10.0.0.8', 502, 1, 1000, 0, 'modbus', NULL, NULL, NULL, NULL, NULL, '[]', 'null', 1799267047675, 1799267047675, 'tcp', 6, 'first', NULL, NULL, NULL, 'asked');
INSERT INTO devices VALUES ('e0d59f9c-242a-4d60-9d4c-c0b590bb4dfc', NULL, '10.0.0.9', 502, 1, 1000, 0, 'modbus', NULL, NULL, NULL, NULL, NULL, '[]', 'null', 1799267062715, 1799267062715, 'tcp', 6, 'first', NULL, NULL, NULL, 'off');
INSERT INTO devices VALUES ('8d03c318-7959-41a2-9da4-5cce4839b3e4', NULL, '10.0.0.10', 502, 1, 1000, 0, 'modbus', NULL, NULL, NULL, NULL, NULL, '[]', '{"kind":"not-listed"}', 1799267063995, 1799267063995, 'tcp', 6, 'first', NULL, NULL, NULL, 'asked');
INSERT INTO devices VALUES ('948f2e79-0134-4390-a5bb-43017b8b541a', NULL, '10.0.0.5', 502, 1, 1000, 0, 'sunspec', 40000, 'Acme', 'S5', 'B2002', '1.2', '[{"id":1,"address":40002,"length":66,"title":"Acme S5"},{"id":103,"address":40070,"length":50}]', 'null', 1799267064095, 1799267064095, 'tcp', 6, 'ebcfb2be-21e2-45fd-9927-831b0fa98141', NULL, NULL, NULL, 'new');
INSERT INTO writeLog VALUES ('bf1dfd1a-3b6f-4c12-9bbd-c27dc732499b', '18f9116c-2142-41d9-80ad-52a94a77ded8', 'holding', 40127, '123.WMaxLimPct', '100.00 % WMax', '50.00 % WMax', 'ok', 'stored', '50.00 % WMax', 1799267039575, '0x1388', 6, 1, NULL, NULL);
INSERT INTO writeLog VALUES ('a1988a8c-9f2f-46ed-9b34-8011840c7ed5', '76b77514-276b-43aa-bceb-fb989b08675f', 'holding', 10, NULL, '1010', '615', 'ok', 'stored', '615', 1799267044535, '0x0267', 6, 1, NULL, NULL);
INSERT INTO preferences VALUES ('entitlement', '{"plus":true,"purchaseId":"local","unlockToken":"local-plus","verifiedAt":1799267036315}');
INSERT INTO sites VALUES ('first', NULL, 1);
INSERT INTO sites VALUES ('ebcfb2be-21e2-45fd-9927-831b0fa98141', 'Mill Lane', 0);
INSERT INTO summaries VALUES ('18f9116c-2142-41d9-80ad-52a94a77ded8', '{"role":"inverter","figure":123.4,"state":"producing","alarms":["GROUND_FAULT"],"readAt":1799267040615}', 0);
INSERT INTO summaries VALUES ('e65e9e9c-851d-41ee-9097-26367b7582e6', '{"role":"meter","figure":-1820.5,"state":null,"alarms":[],"readAt":1799267042655}', 0);
INSERT INTO summaries VALUES ('3ba8c674-928a-42c1-b694-f1d2ae201ecb', '{"role":"inverter","figure":7580,"state":"producing","alarms":[],"readAt":1799267043185}', 0);
INSERT INTO summaries VALUES ('76b77514-276b-43aa-bceb-fb989b08675f', 'null', 0);
INSERT INTO summaries VALUES ('e0d59f9c-242a-4d60-9d4c-c0b590bb4dfc', 'null', 0);
INSERT INTO summaries VALUES ('948f2e79-0134-4390-a5bb-43017b8b541a', '{"role":"inverter","figure":123.4,"state":null,"alarms":[],"readAt":1799267066095}', 0);
INSERT INTO namedValues VALUES ('76b77514-276b-43aa-bceb-fb989b08675f', '[{"name":"Tank","table":"holding","address":10,"type":"uint16","order":"high-first","multiplier":"0.1","unit":"°C","role":null,"notes":""}]');
PRAGMA user_version = 2;
