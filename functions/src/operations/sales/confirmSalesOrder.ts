import {checkActive, checkLineStock, getAvailableQty, getProduct} from '@cratewell/domain';

import {getStockLevel, loadStock} from '../../posting/stockLevels';
import {getAtVersion, requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import {reserveStock} from './reservations';

export const confirmSalesOrder: OperationHandler<'confirmSalesOrder'> = {
  listReads: ({id}) => [{collection: 'salesDocs', id}],

  async run(context, payload) {
    const {unit} = context;
    const order = await getAtVersion(unit, 'salesDocs', payload);
    requireStatus(order, ['draft']);
    const {id, number, warehouseId} = order;
    const productsById = await loadStock(
      unit,
      order.lines.map(line => line.productId),
    );
    context.enforceRules(checkActive([await unit.get('warehouses', warehouseId), ...productsById.values()]));
    // A product may have started or stopped tracking stock since the draft was saved.
    const lines = order.lines.map(line => ({
      ...line,
      tracksStock: getProduct(productsById, line.productId).tracksStock,
    }));
    if (!context.override) {
      context.enforceRules(
        checkLineStock(lines, productsById, productId => getAvailableQty(getStockLevel(unit, productId, warehouseId))),
      );
    }

    reserveStock(unit, {warehouseId, lines});
    unit.edit('salesDocs', id, {status: 'confirmed', lines});
    return {id, number};
  },
};
