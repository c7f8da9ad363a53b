import {calculateChangedPrice, type LineError} from '@cratewell/domain';

import {auditPrices} from '../../posting/priceAudit';
import type {OperationHandler} from '../../runner/handler';

/** Skips a product whose `version` has moved, so a repeated or stale line never applies the percentage twice. */
export const repriceProducts: OperationHandler<'repriceProducts'> = {
  listReads: ({lines}) => lines.map(line => ({collection: 'products', id: line.productId})),

  async run(context, {changeBp, lines}) {
    const {unit} = context;
    const lineErrors: LineError[] = [];
    for (const [lineIndex, {productId, version}] of lines.entries()) {
      const product = await unit.get('products', productId);
      if (product.version !== version) {
        lineErrors.push({lineIndex, reason: 'versionConflict', recordId: productId, name: product.name});
        continue;
      }
      const prices = {
        salePrice: calculateChangedPrice(product.salePrice, changeBp),
        packs: product.packs.map(pack => ({...pack, salePrice: calculateChangedPrice(pack.salePrice, changeBp)})),
      };
      unit.edit('products', productId, prices);
      auditPrices(context, product, {...product, ...prices});
    }
    return {id: unit.business.id, lineErrors};
  },
};
