import {randomUUID} from 'node:crypto';

import {splitCountLines} from '@cratewell/domain';

import {buildProductPayload, createRequest, EmulatorBusiness} from '../../../test/support/fixtures';
import {buildCount, buildCountLine} from './fixtures';

/** Three parts by default. `COUNT_PRODUCT_COUNT=5000` runs the largest supported count. */
const PRODUCT_COUNT = Number(process.env.COUNT_PRODUCT_COUNT ?? 401);
const TIMEOUT_MS = 600_000;

test(
  `one approval applies a count of ${PRODUCT_COUNT} products`,
  async () => {
    const business = await EmulatorBusiness.create();
    const clerk = await business.addMember('clerk');
    const products = Array.from({length: PRODUCT_COUNT}, (_, index) => buildProductPayload({sku: `SKU-${index}`}));
    await business.admin.postAll(products.map(product => createRequest('saveProduct', product)));
    const countId = randomUUID();
    const parts = splitCountLines(products.map(product => buildCountLine(product, 7)));
    await clerk.postAll(parts.map(lines => createRequest('postStockCount', buildCount(business, lines, {countId}))));

    await business.admin.post('reviewAdjustment', {id: countId, approved: true});

    const levels = await business.listRecords('stockLevels');
    expect(levels.filter(level => level.onHand === 7)).toHaveLength(PRODUCT_COUNT);
  },
  TIMEOUT_MS,
);
