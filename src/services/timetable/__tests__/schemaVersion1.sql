-- A phone's database at schema version 1. Never edit it: every later release must open it.
PRAGMA foreign_keys = OFF;
BEGIN TRANSACTION;
CREATE TABLE active_copy (
     singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
     copy_id INTEGER NOT NULL REFERENCES copies,
     confirmed_at INTEGER NOT NULL,
     network_freshness TEXT NOT NULL
   );
INSERT INTO "active_copy" VALUES(1,1,1796018400000,'[{"id":"envibus","importedAt":"2026-11-30T06:00:00.000Z"}]');
CREATE TABLE copies (
     copy_id INTEGER PRIMARY KEY AUTOINCREMENT,
     version TEXT NOT NULL,
     catalog TEXT NOT NULL
   );
INSERT INTO "copies" VALUES(1,'old','{"version":"old","region":{"timezone":"Europe/Paris","boundingBox":[6.6,43.4,7.45,43.95],"isSample":false,"dataSources":[]},"networks":[{"id":"envibus","name":"Envibus","area":"Antibes, Sophia Antipolis","colour":"#0277BD","validFrom":"2026-12-01","validUntil":"2026-12-01","hasRealtime":true,"ticketing":{}}],"stops":[{"networkId":"envibus","code":"","name":"Inria","lat":43.6,"lon":7.05,"wheelchair":"unknown","id":"envibus:Inria","parentId":null},{"networkId":"envibus","code":"","name":"Inria","lat":43.6,"lon":7.05,"wheelchair":"unknown","id":"envibus:Inria:1","parentId":"envibus:Inria"},{"networkId":"envibus","code":"","name":"Trianon","lat":43.601,"lon":7.05,"wheelchair":"unknown","id":"envibus:Trianon","parentId":null},{"networkId":"envibus","code":"","name":"Trianon","lat":43.601,"lon":7.05,"wheelchair":"unknown","id":"envibus:Trianon:1","parentId":"envibus:Trianon"}],"lines":[{"id":"envibus:A","networkId":"envibus","shortName":"A","longName":"","mode":"bus","colour":"#0277BD","textColour":"#FFFFFF"}],"bookingRules":[{"message":"Book by 16:00 the day before.","phoneNumber":"04 00 00 00 00","url":""}],"serviceDays":[{"date":"2026-12-01","startsAt":1796079600}],"patterns":[{"id":"envibus:A/0","lineIndex":0,"mode":"bus","direction":0,"headsign":"Trianon","callHeadsigns":[],"stopIndexes":[1,3],"noBoardingCalls":[1],"noAlightingCalls":[0],"bookingCalls":[],"shapeIndex":0,"tripCount":1,"lastStartTime":28800,"maxDuration":300}]}');
CREATE TABLE pattern_services (
     copy_id INTEGER REFERENCES copies ON DELETE CASCADE,
     pattern_index INTEGER,
     day_index INTEGER,
     service_index INTEGER,
     PRIMARY KEY (copy_id, pattern_index, day_index, service_index)
   ) WITHOUT ROWID;
INSERT INTO "pattern_services" VALUES(1,0,0,0);
CREATE TABLE profiles (
     copy_id INTEGER REFERENCES copies ON DELETE CASCADE,
     pattern_index INTEGER,
     profile_index INTEGER,
     departures TEXT NOT NULL,
     arrivals TEXT,
     PRIMARY KEY (copy_id, pattern_index, profile_index)
   ) WITHOUT ROWID;
INSERT INTO "profiles" VALUES(1,0,0,'[0,300]',NULL);
CREATE TABLE shapes (
     copy_id INTEGER REFERENCES copies ON DELETE CASCADE,
     shape_index INTEGER,
     polyline TEXT NOT NULL,
     PRIMARY KEY (copy_id, shape_index)
   );
INSERT INTO "shapes" VALUES(1,0,'_sbiGo}_j@gE?');
CREATE TABLE trips (
     copy_id INTEGER REFERENCES copies ON DELETE CASCADE,
     pattern_index INTEGER,
     service_index INTEGER,
     start_time INTEGER,
     trip_id TEXT,
     profile_index INTEGER NOT NULL,
     PRIMARY KEY (copy_id, pattern_index, service_index, start_time, trip_id)
   ) WITHOUT ROWID;
INSERT INTO "trips" VALUES(1,0,0,28800,'envibus:A@08:00',0);
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('copies',1);
COMMIT;
PRAGMA user_version = 1;
