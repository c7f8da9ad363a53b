/** Fields that the server stamps on every record. */
export interface BaseRecord {
  id: string;
  businessId: string;
  createdAt: string;
  updatedAt: string;
  updatedBy: string;
  /** Counts edits and status changes. Figures that the server maintains do not raise it. */
  version: number;
  /** The business's `changeSeq` in the transaction that last wrote the record. */
  changeSeq: number;
}

export type RecordFields<StoredRecord extends BaseRecord> = Omit<StoredRecord, keyof BaseRecord>;

/** When a posting happened: the UTC instant, and its calendar date in the business's time zone. */
export interface PostingTime {
  occurredAt: string;
  date: string;
}
