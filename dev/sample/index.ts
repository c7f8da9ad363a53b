import {findAccount} from '../../functions/src/team/accounts';
import {addCounterSales} from './counterSales';
import {addEdits} from './edits';
import {addExpenses} from './expenses';
import {addInventoryOperations} from './inventory';
import {SAMPLE_LOGINS} from './logins';
import {addPurchases, listFastestSelling, raiseReorderLevels} from './purchasing';
import {addSalesOrders} from './salesOrders';
import {setUpSample} from './setUp';

/** Creates the sample business through the real operations, unless the emulators already hold it. */
export async function ensureSampleBusiness(): Promise<void> {
  if (await findAccount(SAMPLE_LOGINS.admin.email)) {
    return;
  }
  console.log('Creating the sample business');
  const sample = await setUpSample();
  addCounterSales(sample);
  const runningOutProducts = listFastestSelling(sample);
  addSalesOrders(sample);
  addInventoryOperations(sample);
  addPurchases(sample, runningOutProducts);
  addExpenses(sample);
  addEdits(sample);
  await sample.history.post();
  await raiseReorderLevels(sample, runningOutProducts);
}
