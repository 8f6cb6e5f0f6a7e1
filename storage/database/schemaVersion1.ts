const ORDERED_ROW_COLUMNS = `id TEXT PRIMARY KEY,
  reportId TEXT NOT NULL REFERENCES reports (id) ON DELETE CASCADE,
  sortIndex INTEGER NOT NULL`;

// The long columns of `reports` come last, so that the report list reads no overflow pages.
// Foreign keys between rows include `reportId`, so that no row can refer into another report.
export const SCHEMA_VERSION_1 = `
CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  status TEXT NOT NULL,
  pdfUri TEXT,
  htmlUri TEXT,
  pdfPageCount INTEGER,
  inspectionType TEXT NOT NULL,
  inspectionDate TEXT NOT NULL,
  commissioningDate TEXT,
  customerName TEXT NOT NULL,
  customerContact TEXT NOT NULL,
  siteStreet TEXT NOT NULL,
  sitePostcode TEXT NOT NULL,
  siteCity TEXT NOT NULL,
  gridRef TEXT,
  peakPowerKwp REAL,
  weather TEXT NOT NULL,
  instrumentMake TEXT NOT NULL,
  instrumentModel TEXT NOT NULL,
  instrumentSerial TEXT NOT NULL,
  calibrationDate TEXT,
  result TEXT NOT NULL,
  nextInspectionDate TEXT,
  confirmedDefectKeys TEXT NOT NULL,
  remarks TEXT NOT NULL
) STRICT;
CREATE INDEX reportsByCreatedAt ON reports (createdAt);

CREATE TABLE moduleSpecs (
  ${ORDERED_ROW_COLUMNS},
  manufacturer TEXT NOT NULL,
  model TEXT NOT NULL,
  pmaxW REAL,
  vocStcV REAL,
  iscStcA REAL,
  betaVocPctPerK REAL,
  quantity INTEGER,
  UNIQUE (reportId, id)
) STRICT;

CREATE TABLE inverters (
  ${ORDERED_ROW_COLUMNS},
  manufacturer TEXT NOT NULL,
  model TEXT NOT NULL,
  serial TEXT NOT NULL,
  ratedAcKw REAL,
  mpptCount INTEGER,
  UNIQUE (reportId, id)
) STRICT;

CREATE TABLE checklistItems (
  ${ORDERED_ROW_COLUMNS},
  templateKey TEXT NOT NULL,
  "group" TEXT NOT NULL,
  text TEXT NOT NULL,
  verdict TEXT NOT NULL,
  note TEXT NOT NULL,
  UNIQUE (reportId, id)
) STRICT;

CREATE TABLE photos (
  ${ORDERED_ROW_COLUMNS},
  checklistItemId TEXT NOT NULL,
  fileUri TEXT NOT NULL,
  caption TEXT NOT NULL,
  takenAt TEXT NOT NULL,
  widthPx INTEGER NOT NULL,
  heightPx INTEGER NOT NULL,
  FOREIGN KEY (reportId, checklistItemId) REFERENCES checklistItems (reportId, id) ON DELETE CASCADE
) STRICT;
CREATE INDEX photosByChecklistItem ON photos (reportId, checklistItemId);

CREATE TABLE strings (
  ${ORDERED_ROW_COLUMNS},
  inverterId TEXT NOT NULL,
  mppt INTEGER NOT NULL,
  label TEXT NOT NULL,
  moduleSpecId TEXT NOT NULL,
  moduleCount INTEGER,
  polarityOk INTEGER,
  vocV REAL,
  iscA REAL,
  irradianceWm2 REAL,
  moduleTempC REAL,
  insTestVoltageV INTEGER NOT NULL,
  isTestVoltageChosen INTEGER NOT NULL,
  insPosMOhm REAL,
  insPosIsOverRange INTEGER NOT NULL,
  insNegMOhm REAL,
  insNegIsOverRange INTEGER NOT NULL,
  earthContinuityOhm REAL,
  FOREIGN KEY (reportId, inverterId) REFERENCES inverters (reportId, id),
  FOREIGN KEY (reportId, moduleSpecId) REFERENCES moduleSpecs (reportId, id)
) STRICT;
CREATE INDEX stringsByInverter ON strings (reportId, inverterId);

CREATE TABLE signatures (
  id TEXT PRIMARY KEY,
  reportId TEXT NOT NULL REFERENCES reports (id) ON DELETE CASCADE,
  role TEXT NOT NULL,
  printedName TEXT NOT NULL,
  viewBox TEXT NOT NULL,
  signedAt TEXT NOT NULL,
  svgPath TEXT NOT NULL,
  UNIQUE (reportId, role)
) STRICT;
`;
