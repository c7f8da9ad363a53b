import {memoize} from 'es-toolkit';

import {foldText} from '../search';
import {listImportFields, type ImportField, type ImportType} from './fields';

export interface HeaderMatch {
  field: ImportField;
  /** The index of the alias; lower is preferred. */
  rank: number;
  /** The text after the alias, as in `Price [Main Street]` or `Cost (case)`. */
  qualifier: string | null;
}

export const MAX_HEADER_LENGTH = 200;

const QUALIFIED_HEADER = /^([^[(（]+)[[(（](.+)[\])）]\W*$/;
/** Square puts the shop's name after the header without brackets. */
export const SQUARE_STOCK_HEADER = /^(current[\s_]*quantity)[\s_]+([^\s[(（].*)$/i;

/** `?` and `%` are kept: WooCommerce's "In stock?" is no quantity, and "Tax" is no rate. */
export function normalizeHeader(header: string): string {
  return foldText(header).replace(/[^\p{L}\p{N}\p{M}?%]/gu, '');
}

const getAliasIndex = memoize(
  (type: ImportType) =>
    new Map(
      listImportFields(type).flatMap(({field, headers}) =>
        headers.map((header, rank) => [normalizeHeader(header), {field, rank}] as const),
      ),
    ),
);

export function matchHeader(type: ImportType, header: string): HeaderMatch | null {
  const aliasIndex = getAliasIndex(type);
  const exactMatch = aliasIndex.get(normalizeHeader(header));
  if (exactMatch) {
    return {...exactMatch, qualifier: null};
  }
  const [, alias = '', qualifier = ''] = SQUARE_STOCK_HEADER.exec(header) ?? QUALIFIED_HEADER.exec(header) ?? [];
  const qualifiedMatch = aliasIndex.get(normalizeHeader(alias));
  return qualifiedMatch ? {...qualifiedMatch, qualifier} : null;
}

/** Returns how many different fields of `type` the headers name. */
export function countMatchedFields(type: ImportType, headers: readonly string[]): number {
  return new Set(headers.flatMap(header => matchHeader(type, header.slice(0, MAX_HEADER_LENGTH))?.field ?? [])).size;
}
