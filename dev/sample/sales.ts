import type {Sample} from './sample';

export async function addSalesSamples(sample: Sample): Promise<void> {
  await sample.business.getBusiness();
}
