import type {Migrations} from './Database';
import {LOWEST_UNIT_PRICE_COLUMN, PRODUCT_LIST_SCHEMA} from './productListSchema';

const SETTINGS_TABLE = `CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL, permission TEXT)`;

const INSERT_TERMS = `
  INSERT INTO record_terms SELECT NEW.collection, value, NEW.sort_key, NEW.id FROM json_each(NEW.terms);`;
const DELETE_TERMS = `
  DELETE FROM record_terms
  WHERE collection = OLD.collection AND term IN (SELECT value FROM json_each(OLD.terms))
    AND sort_key = OLD.sort_key AND id = OLD.id;`;

const CACHE_SCHEMA = [
  // A provisional record, which a queued operation will create, has change_seq 0 and that operation's id.
  `CREATE TABLE records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    change_seq INTEGER NOT NULL,
    client_op_id TEXT,
    sort_key TEXT NOT NULL,
    terms TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  )`,
  `CREATE INDEX records_by_operation ON records (client_op_id) WHERE client_op_id IS NOT NULL`,
  `CREATE TABLE record_terms (
    collection TEXT NOT NULL,
    term TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (collection, term, sort_key, id)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER records_insert_terms AFTER INSERT ON records WHEN NEW.terms != '[]' BEGIN ${INSERT_TERMS} END`,
  `CREATE TRIGGER records_delete_terms AFTER DELETE ON records WHEN OLD.terms != '[]' BEGIN ${DELETE_TERMS} END`,
  `CREATE TRIGGER records_update_terms AFTER UPDATE ON records
    WHEN OLD.terms != NEW.terms OR OLD.sort_key != NEW.sort_key BEGIN ${DELETE_TERMS} ${INSERT_TERMS} END`,
  `CREATE TABLE sync_cursors (
    collection TEXT PRIMARY KEY,
    position TEXT,
    completed_seq INTEGER NOT NULL
  )`,
];

const QUEUE_SCHEMA = [
  `CREATE TABLE queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    client_op_id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    sender_id TEXT NOT NULL,
    op TEXT NOT NULL,
    record_id TEXT NOT NULL,
    referenced_ids TEXT NOT NULL,
    occurred_at TEXT NOT NULL,
    subject TEXT,
    amount INTEGER,
    status TEXT NOT NULL DEFAULT 'pending',
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    change_seq INTEGER,
    payload TEXT NOT NULL
  )`,
  `CREATE INDEX queue_by_status ON queue (status, sender_id, sequence)`,
  // An index of referenced_ids, so that finding the dependants of an entry does not scan the queue.
  `CREATE TABLE queue_references (
    record_id TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    PRIMARY KEY (record_id, sequence)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER queue_insert_references AFTER INSERT ON queue BEGIN
    INSERT INTO queue_references SELECT DISTINCT value, NEW.sequence FROM json_each(NEW.referenced_ids);
  END`,
  `CREATE TRIGGER queue_delete_references AFTER DELETE ON queue BEGIN
    DELETE FROM queue_references
    WHERE record_id IN (SELECT value FROM json_each(OLD.referenced_ids)) AND sequence = OLD.sequence;
  END`,
  // An effect adds delta to a field or replaces it with value. change_seq is null until the server acknowledges it.
  `CREATE TABLE pending_effects (
    client_op_id TEXT NOT NULL,
    collection TEXT NOT NULL,
    record_id TEXT NOT NULL,
    field TEXT NOT NULL,
    delta REAL,
    value TEXT,
    change_seq INTEGER
  )`,
  `CREATE INDEX pending_effects_by_record ON pending_effects (collection, record_id)`,
  `CREATE INDEX pending_effects_by_operation ON pending_effects (client_op_id)`,
];

/** The lines of each member's unsent stock count. */
const COUNT_LINES_TABLE = `CREATE TABLE count_lines (
  user_id TEXT NOT NULL,
  product_id TEXT NOT NULL,
  counted_qty REAL NOT NULL,
  counted_at TEXT NOT NULL,
  PRIMARY KEY (user_id, product_id)
) WITHOUT ROWID`;

/** Appends each search word that the name lacks to the sort key. */
const EXTEND_SORT_KEYS = `
  UPDATE records SET sort_key = sort_key || coalesce((
    SELECT group_concat(char(10) || value, '') FROM json_each(terms)
    WHERE value NOT LIKE '#%' AND NOT instr(sort_key, value)
  ), '') WHERE terms != '[]'`;

/** `was_sent` is set before an entry's first request. Any entry that predates the column may have been sent. */
const QUEUE_SENT_COLUMN = [
  'ALTER TABLE queue ADD COLUMN was_sent INTEGER NOT NULL DEFAULT 0',
  'UPDATE queue SET was_sent = 1',
];

/** Appends each word of a spaced script that the sort key has only inside another, as `getIndexEntry` does. */
const DELIMIT_SORT_KEY_WORDS = `
  UPDATE records SET sort_key = sort_key || missing.words FROM (
    SELECT r.rowid AS record_rowid, group_concat(char(10) || value, '') AS words FROM records r, json_each(r.terms)
    WHERE value NOT LIKE '#%' AND value < char(0xe00) AND NOT instr(' ' || replace(r.sort_key, char(10), ' '), ' ' || value)
    GROUP BY r.rowid
  ) AS missing WHERE records.rowid = missing.record_rowid`;

/** The database that holds the sign-in state, whichever business it belongs to. */
export const DEVICE_MIGRATIONS: Migrations = [[SETTINGS_TABLE]];

/** The database of one business: its cache, queue and drafts. */
export const BUSINESS_MIGRATIONS: Migrations = [
  [SETTINGS_TABLE, ...CACHE_SCHEMA, ...QUEUE_SCHEMA, ...PRODUCT_LIST_SCHEMA, COUNT_LINES_TABLE],
  [EXTEND_SORT_KEYS],
  QUEUE_SENT_COLUMN,
  [DELIMIT_SORT_KEY_WORDS],
  LOWEST_UNIT_PRICE_COLUMN,
];
