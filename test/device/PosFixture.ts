import {range} from 'es-toolkit';

import {HeadlessDevice} from '../../dev/support/HeadlessDevice';
import {getStockByProduct} from '../../src/database/catalog';
import {addProduct, buildLine, buildSale, EmulatorBusiness} from '../support/fixtures';

export function buildInvoiceNumbers(count) {
  return range(1, count + 1).map(number => `INV-${String(number).padStart(6, '0')}`);
}

/** A new business with 100 units of one product, and a device on which a cashier is signed in. */
export class PosFixture {
  business;
  cashier;
  product;
  device;
  devices = [];

  static async create() {
    const pos = new PosFixture();
    pos.business = await EmulatorBusiness.create();
    pos.cashier = await pos.business.addMember('cashier');
    pos.product = await addProduct(pos.business, {onHand: 100});
    pos.device = await pos.startDevice();
    return pos;
  }

  async startDevice() {
    const device = await HeadlessDevice.start(this.cashier);
    this.devices.push(device);
    return device;
  }

  stopDevices() {
    return Promise.all(this.devices.map(device => device.stop()));
  }

  sellProduct(lineFields = {}, saleFields = {}, device = this.device) {
    const sale = buildSale(this.business, [buildLine(this.product, lineFields)], saleFields);
    return device.session.submitOperation('postSale', sale);
  }

  async sellOffline(saleCount, device = this.device) {
    device.setNetwork(false);
    for (let index = 0; index < saleCount; index++) {
      await this.sellProduct({}, {}, device);
    }
  }

  async getShownStock() {
    const {id} = this.product;
    const stockByProductId = await getStockByProduct(this.device.session.database, [id], this.business.warehouseId);
    return stockByProductId.get(id).onHand;
  }

  async listInvoiceNumbers() {
    return (await this.business.listRecords('salesDocs')).map(invoice => invoice.number).sort();
  }

  /** Applies `intercept` to the next `postOps` call only. */
  interceptNextBatch(intercept) {
    this.device.interceptRequest = request => {
      if (request.args[0] !== 'postOps') {
        return request.send();
      }
      this.device.interceptRequest = ({send}) => send();
      return intercept(request);
    };
  }
}
