import {loadStock} from '../../posting/stockLevels';
import {getAtVersion, requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import {releaseStock} from './reservations';

export const cancelSalesOrder: OperationHandler<'cancelSalesOrder'> = {
  listReads: ({id}) => [{collection: 'salesDocs', id}],

  async run({unit}, payload) {
    const order = await getAtVersion(unit, 'salesDocs', payload);
    requireStatus(order, ['draft', 'confirmed']);
    if (order.status === 'confirmed') {
      await loadStock(
        unit,
        order.lines.map(line => line.productId),
      );
      releaseStock(unit, order);
    }
    unit.edit('salesDocs', order.id, {status: 'cancelled'});
    return {id: order.id, number: order.number};
  },
};
