import {randomUUID} from 'node:crypto';

import type {PayloadInput} from '@cratewell/domain';
import {memoize, sortBy} from 'es-toolkit';

import {createRequest} from '../support/ApiClient';
import {EmulatorBusiness} from '../support/EmulatorBusiness';
import {SeededRandom} from '../support/random';
import {
  getEmailDomain,
  REDUCED_TAX_RATE_BP,
  SAMPLE_CATEGORIES,
  SAMPLE_CUSTOMERS,
  STANDARD_TAX_RATE_BP,
} from './catalog';
import {getTimeMs, History, OPENING_TIME, runAtTime} from './History';
import {SAMPLE_LOGINS} from './logins';
import {buildPriceLists, type SamplePriceList} from './priceLists';
import {SET_UP_DAYS_AGO, type Sample} from './sample';
import {getCaller, inviteTeam} from './team';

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

function buildCustomerPayloads(priceLists: readonly SamplePriceList[]): PayloadInput<'saveCustomer'>[] {
  return SAMPLE_CUSTOMERS.split('\n').map((row, index) => {
    const [name = '', phone, creditLimit, paymentTermsDays] = row.split('|');
    return {
      id: randomUUID(),
      version: 0,
      name,
      phone,
      email: `orders@${getEmailDomain(name)}`,
      address: `${12 + index * 7} Market Street\nPortside, DC 20001`,
      taxId: `00-${1_234_567 + index * 1111}`,
      creditLimit: Number(creditLimit),
      paymentTermsDays: Number(paymentTermsDays),
      priceListId: priceLists.find(({customerNames}) => customerNames.includes(name))?.id,
    };
  });
}

const BUSINESS_PROFILE: PayloadInput<'saveBusiness'> = {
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
};

/** Creates the business with its warehouses, team, products, price lists and customers. */
export async function setUpSample(): Promise<Sample> {
  const now = new Date();
  const random = new SeededRandom(2027);
  const business = await runAtTime(getTimeMs(now, SET_UP_DAYS_AGO, OPENING_TIME), () =>
    EmulatorBusiness.create({
      name: 'Portside Provisions',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      adminEmail: SAMPLE_LOGINS.admin.email,
      adminName: SAMPLE_LOGINS.admin.name,
      warehouseName: 'Main depot',
    }),
  );
  const history = new History(now, memoize(getCaller));
  const mainWarehouseId = business.warehouseId;
  const secondWarehouseId = randomUUID();
  history.add('admin', SET_UP_DAYS_AGO, '08:30', [
    createRequest('saveWarehouse', {id: secondWarehouseId, version: 0, name: 'North store', active: true}),
    createRequest('saveBusiness', BUSINESS_PROFILE),
  ]);
  await history.post();
  await runAtTime(getTimeMs(now, SET_UP_DAYS_AGO, '09:00'), () => inviteTeam(mainWarehouseId));

  const productRequests = buildProductPayloads([mainWarehouseId, secondWarehouseId], random).map(payload =>
    createRequest('saveProduct', payload),
  );
  history.add('manager', SET_UP_DAYS_AGO, '10:30', productRequests);
  await history.post();
  const products = sortBy(await business.listRecords('products'), ['sku']);

  const priceLists = buildPriceLists(products);
  history.add('manager', SET_UP_DAYS_AGO, '14:00', [
    ...priceLists.flatMap(({requests}) => requests),
    ...buildCustomerPayloads(priceLists).map(payload => createRequest('saveCustomer', payload)),
  ]);
  await history.post();

  const levels = await business.listRecords('stockLevels');
  const getStock = (warehouseId: string): Map<string, number> =>
    new Map(levels.filter(level => level.warehouseId === warehouseId).map(level => [level.productId, level.onHand]));
  return {
    business,
    history,
    mainWarehouseId,
    secondWarehouseId,
    products,
    customers: sortBy(await business.listRecords('customers'), ['name']),
    pricingByPriceListId: new Map(priceLists.map(({id, pricing}) => [id, pricing])),
    openingStock: {main: getStock(mainWarehouseId), second: getStock(secondWarehouseId)},
    unallocatedStock: getStock(mainWarehouseId),
    random,
  };
}
