import {buildCustomerFields} from '@cratewell/domain';

import type {Planners} from './plan';

export const SALES_PLANNERS: Planners = {
  async saveCustomer(payload) {
    return {
      subject: payload.name,
      records: [{collection: 'customers', id: payload.id, fields: buildCustomerFields(payload)}],
    };
  },
};
