import type {Sample} from './sample';

export async function addInventorySamples(sample: Sample): Promise<void> {
  await sample.business.getBusiness();
}
