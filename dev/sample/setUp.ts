import {randomUUID} from 'node:crypto';

import {foldText, type PayloadInput} from '@cratewell/domain';

import {createRequest} from '../support/ApiClient';
import {EmulatorBusiness} from '../support/EmulatorBusiness';
import {SeededRandom} from '../support/random';
import {REDUCED_TAX_RATE_BP, SAMPLE_CATEGORIES, SAMPLE_CUSTOMERS, STANDARD_TAX_RATE_BP} from './catalog';
import {SAMPLE_LOGINS, SAMPLE_MANAGER_PIN} from './logins';
import type {Sample} from './sample';

const CASE_PRICE_RATIO = 0.9;

/** Returns an EAN-13 in the range that GS1 reserves for use inside one business. */
function createBarcode(serialNumber: number): string {
  const digits = `20${String(serialNumber).padStart(10, '0')}`;
  const weightedSum = [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return digits + ((10 - (weightedSum % 10)) % 10);
}

function buildProductPayloads(warehouseIds: readonly string[], random: SeededRandom): PayloadInput<'saveProduct'>[] {
  const rows = SAMPLE_CATEGORIES.flatMap(category =>
    category.products.split('\n').map((row, rowIndex) => ({category, rowIndex, cells: row.split('|')})),
  );
  const products = rows.map(
    ({category, rowIndex, cells: [name = '', unit = '', price, caseSize]}, index): PayloadInput<'saveProduct'> => {
      const salePrice = Number(price);
      const unitCount = Number(caseSize ?? 1);
      const casePrice = Math.round((salePrice * unitCount * CASE_PRICE_RATIO) / 10) * 10;
      return {
        id: randomUUID(),
        version: 0,
        sku: `${category.skuPrefix}-${1001 + rowIndex}`,
        barcode: createBarcode(index + 1),
        name,
        unit,
        category: category.name,
        salePrice,
        avgCost: Math.round(salePrice * (0.62 + random.getFraction() * 0.14)),
        taxRateBp: category.taxRateBp,
        reorderLevel: 20 * Math.ceil(unitCount / 4),
        active: true,
        packs: caseSize
          ? [{id: 'case', name: 'Case', unitCount, salePrice: casePrice, barcode: createBarcode(1001 + index)}]
          : [],
        openingStock: warehouseIds.map((warehouseId, warehouseIndex) => ({
          warehouseId,
          qty: unitCount * (warehouseIndex === 0 ? random.getInteger(50, 220) : random.getInteger(0, 14)),
        })),
      };
    },
  );
  const delivery = {
    sku: 'DELIVERY',
    name: 'Local delivery',
    unit: 'each',
    salePrice: 1200,
    taxRateBp: STANDARD_TAX_RATE_BP,
    tracksStock: false,
  };
  return [...products, {...delivery, id: randomUUID(), version: 0, reorderLevel: 0, active: true}];
}

function buildCustomerPayloads(): PayloadInput<'saveCustomer'>[] {
  return SAMPLE_CUSTOMERS.split('\n').map((row, index) => {
    const [name = '', phone, creditLimit, paymentTermsDays] = row.split('|');
    return {
      id: randomUUID(),
      version: 0,
      name,
      phone,
      email: `orders@${foldText(name).split(' ').slice(0, 2).join('')}.example`,
      address: `${12 + index * 7} Market Street\nPortside, DC 20001`,
      taxId: `00-${1_234_567 + index * 1111}`,
      creditLimit: Number(creditLimit),
      paymentTermsDays: Number(paymentTermsDays),
    };
  });
}

/** Creates the business with its warehouses, team, products and customers. */
export async function setUpSample(): Promise<Sample> {
  const random = new SeededRandom(2027);
  const business = await EmulatorBusiness.create({
    name: 'Portside Provisions',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    adminEmail: SAMPLE_LOGINS.admin.email,
    adminName: SAMPLE_LOGINS.admin.name,
    warehouseName: 'Main depot',
  });
  const {admin, warehouseId: mainWarehouseId} = business;
  const {id: secondWarehouseId} = await admin.post('saveWarehouse', {
    id: randomUUID(),
    version: 0,
    name: 'North store',
    active: true,
  });
  await admin.post('saveBusiness', {
    version: 1,
    address: '48 Wharf Road\nPortside, DC 20001',
    phone: '(202) 555-0100',
    email: 'accounts@portside.example',
    taxId: '00-7654321',
    receiptFooter: 'Thank you. Returns within 14 days, with this receipt.',
    defaultTaxRateBp: STANDARD_TAX_RATE_BP,
    taxRates: [
      {name: 'Standard', rateBp: STANDARD_TAX_RATE_BP},
      {name: 'Reduced', rateBp: REDUCED_TAX_RATE_BP},
    ],
  });
  const clients = {
    admin,
    manager: await business.addMember('manager', SAMPLE_LOGINS.manager),
    cashier: await business.addMember('cashier', {...SAMPLE_LOGINS.cashier, warehouseIds: [mainWarehouseId]}),
    clerk: await business.addMember('clerk', SAMPLE_LOGINS.clerk),
    purchaser: await business.addMember('purchaser', SAMPLE_LOGINS.purchaser),
  };
  await clients.manager.call('setOverridePin', {pin: SAMPLE_MANAGER_PIN});
  await clients.manager.postAll([
    ...buildProductPayloads([mainWarehouseId, secondWarehouseId], random).map(payload =>
      createRequest('saveProduct', payload),
    ),
    ...buildCustomerPayloads().map(payload => createRequest('saveCustomer', payload)),
  ]);
  const products = (await business.listRecords('products')).sort((a, b) => a.sku.localeCompare(b.sku));
  const customers = (await business.listRecords('customers')).sort((a, b) => a.name.localeCompare(b.name));
  return {business, clients, mainWarehouseId, secondWarehouseId, products, customers, random};
}
