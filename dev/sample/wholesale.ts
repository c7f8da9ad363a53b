import type {Sample} from './sample';

export async function addWholesaleSamples(sample: Sample): Promise<void> {
  await sample.business.getBusiness();
}
