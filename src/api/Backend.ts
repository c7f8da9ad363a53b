import type {
  Business,
  CallableName,
  Callables,
  CollectionName,
  Member,
  PageRequest,
  RecordQuery,
  Records,
} from '@cratewell/domain';

/** Where Firebase Authentication keeps the signed-in user across restarts. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that the app asks of the server. Methods reject with a `RefusalError` or an error of `errors.ts`. */
export interface Backend {
  signIn(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  /** Reports the signed-in user's id, or null, at start and on each token change. */
  watchUser(listener: (userId: string | null) => void): () => void;
  /** Returns the signed-in user's active membership, or rejects with `AccessError`. */
  fetchMembership(): Promise<Member>;

  call<Name extends CallableName>(
    name: Name,
    request: Callables[Name]['request'],
  ): Promise<Callables[Name]['response']>;
  fetchBusiness(businessId: string): Promise<Business>;
  /** The app's only listener. It ends after an error. */
  watchBusiness(businessId: string, onChange: (business: Business) => void, onError: () => void): () => void;
  fetchRecord<Collection extends CollectionName>(
    businessId: string,
    collection: Collection,
    id: string,
  ): Promise<Records[Collection] | null>;
  fetchPage<Collection extends CollectionName>(
    businessId: string,
    query: RecordQuery<Collection>,
    page: PageRequest,
  ): Promise<Records[Collection][]>;
  countRecords(businessId: string, query: RecordQuery): Promise<number>;
  fetchLastWarehouseId(member: Member): Promise<string | null>;
  saveLastWarehouseId(member: Member, warehouseId: string): Promise<void>;
  close(): Promise<void>;
}
