import {
  IMPORT_COLLECTIONS,
  RefusalError,
  type Business,
  type ExistingRecords,
  type ImportRequest,
  type ImportType,
  type OperationResult,
} from '@cratewell/domain';

import {getBusinessReference} from '../functions/src/firebaseAdmin';
import {readAllRecords} from '../functions/src/firestoreQuery';
import {runOperations} from '../functions/src/runner/runOperations';

export interface ImportTarget {
  business: Pick<Business, 'currency' | 'defaultTaxRateBp'>;
  /** The active warehouses, oldest first. */
  warehouses: {id: string; name: string}[];
  existing: ExistingRecords;
  postOperation?: (request: ImportRequest) => Promise<OperationResult>;
}

/** Reads what an import of `type` needs from a business. Operations are posted as its first active admin. */
export async function loadImportTarget(businessId: string, type: ImportType): Promise<ImportTarget> {
  const business = (await getBusinessReference(businessId).get()).data() as Business | undefined;
  const admin = (await readAllRecords(businessId, 'members')).find(({role, active}) => active && role === 'admin');
  if (!business || !admin) {
    throw new Error(`Business ${businessId} does not exist or has no active admin.`);
  }
  const existing: ExistingRecords = Object.fromEntries(
    await Promise.all(
      IMPORT_COLLECTIONS[type].map(async name => [name, await readAllRecords(businessId, name)] as const),
    ),
  );
  return {
    business,
    existing,
    warehouses: business.warehouseIds.flatMap(
      warehouseId => existing.warehouses?.find(({id, active}) => id === warehouseId && active) ?? [],
    ),
    async postOperation(request) {
      const [outcome] = await runOperations({businessId, userId: admin.userId, role: admin.role}, [request]);
      if (!outcome || outcome instanceof RefusalError) {
        throw new Error(`Operation ${request.clientOpId} was refused: ${outcome?.message}`);
      }
      return outcome;
    },
  };
}
