import type {Business, TaxRate} from '@cratewell/domain';

import type {SqlReader} from '../../database/Database';

export type TaxSettings = Pick<Business, 'taxRates' | 'defaultTaxRateBp'>;

export interface ListedTaxRate {
  /** Null for a rate that is in use and that the settings do not list. */
  name: string | null;
  rateBp: number;
}

export async function countProductsByRate(sql: SqlReader): Promise<Map<number, number>> {
  const rows = await sql.query<{rateBp: number; productCount: number}>(
    `SELECT data ->> 'taxRateBp' AS rateBp, count(*) AS productCount FROM records WHERE collection = 'products' GROUP BY 1`,
  );
  return new Map(rows.map(({rateBp, productCount}) => [rateBp, productCount]));
}

export async function listProductIdsByRate(sql: SqlReader, rateBp: number): Promise<string[]> {
  const rows = await sql.query<{id: string}>(
    `SELECT id FROM records WHERE collection = 'products' AND data ->> 'taxRateBp' = ? ORDER BY id`,
    [rateBp],
  );
  return rows.map(({id}) => id);
}

/** Returns the named rates, then those that only products or a non-zero default use. */
export function listTaxRates(
  {taxRates, defaultTaxRateBp}: TaxSettings,
  productRatesBp: Iterable<number>,
): ListedTaxRate[] {
  const usedRatesBp = new Set([...productRatesBp, ...(defaultTaxRateBp > 0 ? [defaultTaxRateBp] : [])]);
  const unnamedRatesBp = [...usedRatesBp].filter(rateBp => !taxRates.some(rate => rate.rateBp === rateBp));
  return [...taxRates, ...unnamedRatesBp.sort((a, b) => b - a).map(rateBp => ({name: null, rateBp}))];
}

/** Returns `settings` with `rate` instead of `original`, or appended. A default that is switched off becomes 0. */
export function applyTaxRate(
  settings: TaxSettings,
  original: ListedTaxRate | undefined,
  {isDefault, ...rate}: TaxRate & {isDefault: boolean},
): TaxSettings {
  const index = settings.taxRates.findIndex(({name}) => name === original?.name);
  const wasDefault = original?.rateBp === settings.defaultTaxRateBp;
  return {
    taxRates:
      index < 0
        ? [...settings.taxRates, rate]
        : settings.taxRates.map((other, otherIndex) => (otherIndex === index ? rate : other)),
    defaultTaxRateBp: isDefault ? rate.rateBp : wasDefault ? 0 : settings.defaultTaxRateBp,
  };
}
