import type {CollectionName, Records} from '@cratewell/domain';

/** One stored value. `businesses` stands for the business document. */
export type FigureKey = [collection: CollectionName | 'businesses', id: string, field: string];

export interface Discrepancy {
  collection: FigureKey[0];
  id: string;
  field: string;
  /** Recomputed from the source records. */
  expected: number | string;
  actual: number | string;
}

/** Receives each record of the collections that it names, once. */
export type Check = {[Collection in CollectionName]?: (record: Records[Collection]) => void} & {
  /** Runs after the last record. */
  finish?(): void;
};

/** Money is integral and stays exact; quantities have 3 decimals. */
function roundFigure(value: number): number {
  return Number.isInteger(value) ? value : Math.round(value * 1000) / 1000;
}

/** Sums the expected and the stored side of each figure. A side that nothing adds to is 0. */
export class Comparison {
  private readonly figures = new Map<string, {expected: number; actual: number}>();
  private readonly discrepancies: Discrepancy[] = [];

  addExpected(key: FigureKey, amount: number): void {
    this.addAmount(key, 'expected', amount);
  }

  addActual(key: FigureKey, amount: number): void {
    this.addAmount(key, 'actual', amount);
  }

  /** Adds each entry of a stored map as the figure `field.name`. */
  addActualEntries([collection, id, field]: FigureKey, amounts: Readonly<Record<string, number>>): void {
    Object.entries(amounts).forEach(([name, amount]) => this.addActual([collection, id, `${field}.${name}`], amount));
  }

  /** Compares two values that are already known. */
  compareValues([collection, id, field]: FigureKey, expected: number | string, actual: number | string): void {
    if (expected !== actual) {
      this.discrepancies.push({collection, id, field, expected, actual});
    }
  }

  listDiscrepancies(): Discrepancy[] {
    for (const [key, {expected, actual}] of this.figures) {
      this.compareValues(JSON.parse(key) as FigureKey, expected, actual);
    }
    this.figures.clear();
    return this.discrepancies;
  }

  private addAmount(key: FigureKey, side: 'expected' | 'actual', amount: number): void {
    const mapKey = JSON.stringify(key);
    const figure = this.figures.get(mapKey) ?? {expected: 0, actual: 0};
    figure[side] = roundFigure(figure[side] + amount);
    this.figures.set(mapKey, figure);
  }
}
