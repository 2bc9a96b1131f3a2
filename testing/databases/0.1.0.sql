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
  );
INSERT INTO devices VALUES ('8c66d0e3-83ae-45b6-8f81-06a58fe204dc', 'O''Brien’s "barn"', '10.0.0.5', 502, 1, NULL, 0, 'sunspec', 40000, 'Acme', 'S5', 'A1001', '1.2', '[{"id":1,"address":40002,"length":66,"title":"Acme S5"},{"id":64900,"address":40070,"length":1},{"id":103,"address":40073,"length":50},{"id":123,"address":40125,"length":24}]', 'null', 1799218057772, 1799218057772);
INSERT INTO devices VALUES ('3dc44bca-c57c-468f-b12a-764ad299a11c', NULL, '10.0.0.9', 6607, 0, 2000, 2500, 'modbus', NULL, NULL, NULL, NULL, NULL, '[]', 'null', 1799218087672, 1799218087672);
INSERT INTO writeLog VALUES ('c10a6bc7-f643-4922-9efa-1b0f14557ea6', '8c66d0e3-83ae-45b6-8f81-06a58fe204dc', 'holding', 40130, '123.WMaxLimPct', '100.00 % WMax', '50.00 % WMax', 'ok', 'stored', '50.00 % WMax', 1799218058992);
INSERT INTO writeLog VALUES ('d2305fcf-aba4-45dc-9d8c-8c68df33b157', '8c66d0e3-83ae-45b6-8f81-06a58fe204dc', 'holding', 40130, '123.WMaxLimPct', '50.00 % WMax', '25.00 % WMax', 'mismatch', 'differs', '50.00 % WMax', 1799218060072);
INSERT INTO customModels VALUES (64900, 'Cabinet', '{"id":64900,"name":"model_64900","label":"Cabinet","points":[{"name":"Tmp","label":null,"type":"int16","size":1,"sf":-1,"units":"C","access":"R","symbols":null}],"groups":[]}', 1799218087852);
INSERT INTO preferences VALUES ('entitlement', '{"plus":true,"purchaseId":"local","unlockToken":"local-plus","verifiedAt":1799218057732}');
INSERT INTO preferences VALUES ('settings', '{"port":1502,"unitId":3,"timeoutMs":800,"concurrency":16,"pollIntervalMs":5000,"appearance":"dark"}');
PRAGMA user_version = 1;
