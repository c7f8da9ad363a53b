import type {CollectionName, OperationName, PayloadInput, Product, Records} from '@cratewell/domain';
import {range} from 'es-toolkit';

import {getBusinessReference} from '../../../functions/src/firebaseAdmin';
import {selectRecords} from '../../../src/database/records';
import type {Session} from '../../../src/sync/Session';
import type {EmulatorBusiness} from '../../support/EmulatorBusiness';
import type {SeededRandom} from '../../support/random';
import type {FigureChanges, Model} from '../Model';

/** How many of the latest records a choice is made among, which keeps devices in conflict over them. */
const RECENT_COUNT = 12;

/** The business has no record yet that the operation could act on. */
export class NoSubjectError extends Error {}

export interface GeneratedOperation<Name extends OperationName = OperationName> {
  payload: PayloadInput<Name>;
  /** What the operation does to the model's figures if it posts. */
  changes?: FigureChanges;
}

export type Generators = {[Name in OperationName]?: (context: GeneratorContext) => Promise<GeneratedOperation<Name>>};

/** What one user can act on at one moment. */
export class GeneratorContext {
  constructor(
    /** Unused, for the record that the operation creates. */
    readonly id: string,
    readonly session: Session,
    /** The device's clock, which may be skewed. */
    readonly now: string,
    readonly random: SeededRandom,
    readonly model: Model,
    readonly business: EmulatorBusiness,
  ) {}

  get today(): string {
    return new Date().toISOString().slice(0, 10);
  }

  get warehouseId(): string {
    return this.business.warehouseId;
  }

  hasChance(probability: number): boolean {
    return this.random.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) {
      throw new NoSubjectError();
    }
    return this.random.pickItem(items);
  }

  /** Returns the latest cached records that satisfy the SQL `condition`, with the queue's effects. */
  listCached<Collection extends CollectionName>(
    collection: Collection,
    condition = 'true',
  ): Promise<Records[Collection][]> {
    const statement = `SELECT data FROM records WHERE collection = ? AND ${condition} ORDER BY rowid DESC LIMIT ?`;
    return selectRecords(this.session.database, collection, statement, [collection, RECENT_COUNT]);
  }

  async pickCached<Collection extends CollectionName>(
    collection: Collection,
    condition?: string,
  ): Promise<Records[Collection]> {
    return this.pickItem(await this.listCached(collection, condition));
  }

  /** Returns one to four active products, not necessarily distinct. */
  async pickProducts(): Promise<Product[]> {
    const products = await this.listCached('products', "data ->> 'active'");
    return range(this.random.getInteger(1, 4)).map(() => this.pickItem(products));
  }

  /** Picks among the server's copies of the records that the latest operations named `op` acted on. */
  async pickStored<Collection extends CollectionName>(
    collection: Collection,
    op: OperationName,
    isSuitable: (record: Records[Collection]) => boolean = () => true,
  ): Promise<Records[Collection]> {
    const ids = this.model.listRecordIds(op).slice(-RECENT_COUNT);
    const reference = getBusinessReference(this.business.businessId);
    const references = ids.map(id => reference.collection(collection).doc(id));
    const snapshots = ids.length > 0 ? await reference.firestore.getAll(...references) : [];
    const records = snapshots.flatMap(snapshot => (snapshot.data() as Records[Collection] | undefined) ?? []);
    return this.pickItem(records.filter(isSuitable));
  }

  /** Returns the id of the user's latest open shift, or null. */
  async findShiftId(): Promise<string | null> {
    const {userId} = this.session.member;
    const shifts = await this.listCached('shifts', `data ->> 'userId' = '${userId}'`);
    return shifts.find(shift => shift.status === 'open')?.id ?? null;
  }
}
