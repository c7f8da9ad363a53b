/** A seeded linear congruential generator, so that sample data and workloads repeat exactly. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number in [0, 1). */
  getFraction(): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  /** Returns an integer from `min` to `max` inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('items must not be empty.');
    }
    return item;
  }
}
