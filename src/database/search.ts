import {getSearchPrefixes, type CollectionName, type Records} from '@cratewell/domain';

import type {SqlValue} from '../services/types';
import type {SqlReader} from './Database';
import {tags} from './recordIndex';
import {getRecords} from './records';

/** Counting index entries stops here: a rarer term is the better one to scan, and any commoner one will do. */
const SELECTIVITY_PROBE_LIMIT = 3000;
const MAX_SEARCH_WORDS = 8;
/** Sorts after every character that can follow a prefix. */
const MAX_CHARACTER = '\u{10ffff}';

export interface SearchFilter {
  text?: string;
  /** Values of `tags` that a record must all have. */
  tags?: readonly string[];
}

export interface OffsetPage {
  limit: number;
  offset: number;
}

interface TermRange {
  from: string;
  to: string;
  /** A substring of the `terms` JSON of each record in the range. */
  needle: string;
}

export function getTermRanges(filter: SearchFilter): TermRange[] {
  const prefixes = getSearchPrefixes(filter.text ?? '').slice(0, MAX_SEARCH_WORDS);
  return [
    ...prefixes.map(prefix => ({from: prefix, to: prefix + MAX_CHARACTER, needle: `"${prefix}`})),
    ...(filter.tags ?? []).map(tag => ({from: tag, to: tag, needle: JSON.stringify(tag)})),
  ];
}

/** Returns the range with the fewest index entries, or null when every one of them is common. */
export async function findRareRange(
  sql: SqlReader,
  collection: CollectionName,
  ranges: readonly TermRange[],
): Promise<TermRange | null> {
  let rarestRange: TermRange | null = null;
  let entryCount = SELECTIVITY_PROBE_LIMIT;
  for (const range of ranges) {
    const [row] = await sql.query<{entryCount: number}>(
      'SELECT COUNT(*) AS entryCount FROM (SELECT 1 FROM record_terms WHERE collection = ? AND term BETWEEN ? AND ? LIMIT ?)',
      [collection, range.from, range.to, entryCount],
    );
    if (row && row.entryCount < entryCount) {
      rarestRange = range;
      entryCount = row.entryCount;
    }
  }
  return rarestRange;
}

/** Builds a statement that selects the `id` of each match by scanning the rarest term, in the index's own order. */
export async function buildSearchStatement(
  sql: SqlReader,
  collection: CollectionName,
  filter: SearchFilter,
): Promise<{statement: string; parameters: SqlValue[]}> {
  const ranges = getTermRanges(filter);
  const rareRange = ranges.length > 1 ? await findRareRange(sql, collection, ranges) : null;
  const scannedRange = rareRange ?? ranges[0] ?? {from: tags.all, to: tags.all};
  const otherRanges = ranges.filter(range => range !== scannedRange);
  const otherWords = otherRanges.map(range => range.from).filter(term => !filter.tags?.includes(term));
  const join = otherRanges.length > 0 ? 'CROSS JOIN records r ON r.collection = t.collection AND r.id = t.id' : '';
  // The conditions on `sort_key` exclude most entries before the join, which costs far more than the index scan.
  const conditions = [
    ...otherWords.map(() => 'AND instr(t.sort_key, ?)'),
    ...otherRanges.map(() => 'AND instr(r.terms, ?)'),
  ];
  return {
    statement: `SELECT DISTINCT t.id FROM record_terms t ${join}
      WHERE t.collection = ? AND t.term BETWEEN ? AND ? ${conditions.join(' ')}
      ORDER BY t.term, t.sort_key, t.id`,
    parameters: [
      collection,
      scannedRange.from,
      scannedRange.to,
      ...otherWords,
      ...otherRanges.map(range => range.needle),
    ],
  };
}

/** Searches products, customers or suppliers. Results are in order of the matched word, then of name. */
export async function searchRecords<Collection extends CollectionName>(
  sql: SqlReader,
  collection: Collection,
  filter: SearchFilter,
  {limit, offset}: OffsetPage,
): Promise<Records[Collection][]> {
  const {statement, parameters} = await buildSearchStatement(sql, collection, filter);
  const rows = await sql.query<{id: string}>(`${statement} LIMIT ? OFFSET ?`, [...parameters, limit, offset]);
  const recordsById = await getRecords(
    sql,
    collection,
    rows.map(row => row.id),
  );
  return rows.flatMap(row => recordsById.get(row.id) ?? []);
}

/** Returns the distinct endings of the tags that start with `prefix`, with one index seek for each. */
export async function listTagValues(sql: SqlReader, collection: CollectionName, prefix: string): Promise<string[]> {
  const rows = await sql.query<{term: string}>(
    `WITH RECURSIVE distinct_terms (term) AS (
       SELECT ?2
       UNION ALL
       SELECT (SELECT MIN(t.term) FROM record_terms t WHERE t.collection = ?1 AND t.term > d.term AND t.term < ?3)
       FROM distinct_terms d WHERE d.term IS NOT NULL
     )
     SELECT term FROM distinct_terms WHERE term > ?2`,
    [collection, prefix, prefix + MAX_CHARACTER],
  );
  return rows.map(row => row.term.slice(prefix.length));
}
