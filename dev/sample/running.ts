import type {Sample} from './sample';

export async function addRunningSamples(sample: Sample): Promise<void> {
  await sample.business.getBusiness();
}
