import type {Sample} from './sample';

export async function addPurchasingSamples(sample: Sample): Promise<void> {
  await sample.business.getBusiness();
}
