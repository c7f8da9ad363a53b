import type {Business, ProductSnapshot} from '@cratewell/domain';

import type {Check, Comparison, FigureKey} from './Comparison';

type LevelField = 'onHand' | 'reserved' | 'onOrder';

function getLevelKey(productId: string, warehouseId: string, field: LevelField): FigureKey {
  return ['stockLevels', `${productId}_${warehouseId}`, field];
}

/** Stock levels from movements, confirmed sales orders and open purchase orders. */
export function createStockLevelCheck(comparison: Comparison): Check {
  const addLine = (line: ProductSnapshot, warehouseId: string, field: LevelField, qty: number): void => {
    if (line.tracksStock) {
      comparison.addExpected(getLevelKey(line.productId, warehouseId, field), qty * line.unitCount);
    }
  };
  return {
    stockLevels(level) {
      for (const field of ['onHand', 'reserved', 'onOrder'] as const) {
        comparison.addActual(['stockLevels', level.id, field], level[field]);
      }
    },
    stockMovements({productId, warehouseId, qty}) {
      comparison.addExpected(getLevelKey(productId, warehouseId, 'onHand'), qty);
    },
    salesDocs({status, lines, warehouseId}) {
      if (status === 'confirmed') {
        lines.forEach(line => addLine(line, warehouseId, 'reserved', line.qty));
      }
    },
    purchaseOrders({sentAt, closedAt, lines, warehouseId}) {
      if (sentAt && !closedAt) {
        lines.forEach(line => addLine(line, warehouseId, 'onOrder', Math.max(line.qtyOrdered - line.qtyReceived, 0)));
      }
    },
  };
}

/** The movements of each invoice and transfer from its lines, and received quantities from receipts. */
export function createMovementCheck(comparison: Comparison): Check {
  return {
    salesDocs({id, kind, lines}) {
      for (const line of kind === 'invoice' ? lines.filter(({tracksStock}) => tracksStock) : []) {
        comparison.addExpected(['salesDocs', id, 'movements.sale'], -line.qty * line.unitCount);
      }
    },
    stockTransfers({id, lines}) {
      for (const {qty, unitCount} of lines) {
        comparison.addExpected(['stockTransfers', id, 'movements.transferOut'], -qty * unitCount);
        comparison.addExpected(['stockTransfers', id, 'movements.transferIn'], qty * unitCount);
      }
    },
    stockMovements({type, refId, qty}) {
      if (type === 'sale') {
        comparison.addActual(['salesDocs', refId, 'movements.sale'], qty);
      } else if (type === 'transferIn' || type === 'transferOut') {
        comparison.addActual(['stockTransfers', refId, `movements.${type}`], qty);
      }
    },
    goodsReceipts({purchaseOrderId, lines}) {
      for (const {lineIndex, qty} of lines) {
        comparison.addExpected(['purchaseOrders', purchaseOrderId, `lines.${lineIndex}.qtyReceived`], qty);
      }
    },
    purchaseOrders({id, lines}) {
      lines.forEach((line, lineIndex) =>
        comparison.addActual(['purchaseOrders', id, `lines.${lineIndex}.qtyReceived`], line.qtyReceived),
      );
    },
  };
}

/** The business's `lowStockCount` from products and stock levels. */
export function createLowStockCheck(comparison: Comparison, business: Business): Check {
  const toThousandths = (qty: number): number => Math.round(qty * 1000);
  const reorderLevels = new Map<string, number>();
  const availableQuantities = new Map<string, number>();
  return {
    products({id, active, tracksStock, reorderLevel}) {
      if (active && tracksStock) {
        reorderLevels.set(id, toThousandths(reorderLevel));
      }
    },
    stockLevels({productId, onHand, reserved}) {
      availableQuantities.set(productId, (availableQuantities.get(productId) ?? 0) + toThousandths(onHand - reserved));
    },
    finish() {
      const lowStock = [...reorderLevels].filter(([id, level]) => (availableQuantities.get(id) ?? 0) <= level);
      comparison.compareValues(['businesses', business.id, 'lowStockCount'], lowStock.length, business.lowStockCount);
    },
  };
}
