import {buildReceiptLines, checkReceipt, RefusalError, sumUnitsByProduct} from '@cratewell/domain';

import {createReceiptEffect, findDelivery} from '../../database/deliveries';
import {createStockEffect, type Planners} from './plan';

export const PURCHASING_PLANNERS = {
  async receivePurchaseOrder({id, purchaseOrderId, lines}, {sql, member, time}) {
    const delivery = await findDelivery(sql, purchaseOrderId);
    if (!delivery) {
      throw new RefusalError('notFound', `expectedDeliveries/${purchaseOrderId} is not cached.`);
    }
    const {number, supplierName, warehouseId} = delivery;
    const receiptLines = buildReceiptLines(delivery.lines, lines);
    const unitsByProductId = sumUnitsByProduct(receiptLines.filter(line => line.tracksStock));
    return {
      subject: `${supplierName}, ${number}`,
      violations: checkReceipt(delivery, lines),
      effects: [
        ...lines.map(({lineIndex, qty}) => createReceiptEffect(purchaseOrderId, lineIndex, qty)),
        ...[...unitsByProductId].flatMap(([productId, units]) => {
          const onHandEffect = createStockEffect(productId, warehouseId, units);
          return [onHandEffect, {...onHandEffect, field: 'onOrder', delta: -units}];
        }),
      ],
      records: [
        {
          collection: 'goodsReceipts',
          id,
          fields: {
            ...time,
            purchaseOrderId,
            purchaseOrderNumber: number,
            warehouseId,
            lines: receiptLines,
            flags: [],
            createdBy: member.userId,
          },
        },
      ],
    };
  },
} satisfies Planners;
