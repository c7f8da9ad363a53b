import type {Product} from '@cratewell/domain';

import type {OperationContext} from '../runner/OperationContext';

/** Logs the changes of a product's prices and tax rate. */
export function auditPrices(context: OperationContext, before: Product, after: Product): void {
  const packChanges = after.packs.map(pack => ({
    field: `packs.${pack.name}`,
    before: before.packs.find(({id}) => id === pack.id)?.salePrice ?? null,
    after: pack.salePrice,
  }));
  const changes = (['salePrice', 'taxRateBp'] as const).map(field => ({
    field,
    before: before[field],
    after: after[field],
  }));
  context.addAuditEvent({
    type: 'price',
    subjectId: after.id,
    subjectName: after.name,
    changes: [...changes, ...packChanges],
  });
}
