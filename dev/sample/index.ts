import {findAccount} from '../../functions/src/team/accounts';
import {addInventorySamples} from './inventory';
import {SAMPLE_LOGINS} from './logins';
import {addPurchasingSamples} from './purchasing';
import {addRunningSamples} from './running';
import {addSalesSamples} from './sales';
import {setUpSample} from './setUp';
import {addTrade} from './trade';
import {addWholesaleSamples} from './wholesale';

const STEPS = [
  addTrade,
  addInventorySamples,
  addSalesSamples,
  addPurchasingSamples,
  addWholesaleSamples,
  addRunningSamples,
];

/** Creates the sample business through the real operations, unless the emulators already hold it. */
export async function ensureSampleBusiness(): Promise<void> {
  if (await findAccount(SAMPLE_LOGINS.admin.email)) {
    return;
  }
  console.log('Creating the sample business');
  const sample = await setUpSample();
  for (const addStep of STEPS) {
    await addStep(sample);
  }
}
