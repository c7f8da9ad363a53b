import {roundQty, type Pack} from '@cratewell/domain';

import {packText} from '../constants/strings/inventory';
import type {Formatter} from './Formatter';

/** Splits `units` into whole packs, largest first, and the loose units that remain. */
export function splitIntoPacks(
  units: number,
  packs: readonly Pack[],
): {packCounts: {pack: Pack; count: number}[]; looseQty: number} {
  let looseQty = units;
  const largestFirst = packs.filter(pack => pack.unitCount > 1).sort((a, b) => b.unitCount - a.unitCount);
  const packCounts = largestFirst.map(pack => {
    const count = Math.max(Math.floor(looseQty / pack.unitCount), 0);
    looseQty = roundQty(looseQty - count * pack.unitCount);
    return {pack, count};
  });
  return {packCounts, looseQty};
}

/** Returns "12 cases + 5", or undefined when `units` fills no pack. */
export function describeInPacks(units: number, packs: readonly Pack[], format: Formatter): string | undefined {
  const {packCounts, looseQty} = splitIntoPacks(units, packs);
  const parts = packCounts.filter(({count}) => count > 0).map(({pack, count}) => packText.packCount(count, pack.name));
  return parts.length > 0 ? [...parts, ...(looseQty > 0 ? [format.formatQty(looseQty)] : [])].join(' + ') : undefined;
}
