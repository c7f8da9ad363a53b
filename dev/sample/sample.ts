import type {Customer, Product, Role} from '@cratewell/domain';

import type {ApiClient} from '../support/ApiClient';
import type {EmulatorBusiness} from '../support/EmulatorBusiness';
import type {SeededRandom} from '../support/random';

const DAY_MS = 24 * 60 * 60 * 1000;

/** What each step of the sample business builds on. */
export interface Sample {
  business: EmulatorBusiness;
  clients: Record<Role, ApiClient>;
  mainWarehouseId: string;
  secondWarehouseId: string;
  products: Product[];
  customers: Customer[];
  random: SeededRandom;
}

/** Returns the request options that date a queueable operation in the past. */
export function getBackdatedOptions(daysAgo: number, minutesEarlier = 0): {offline: true; occurredAt: string} {
  return {offline: true, occurredAt: new Date(Date.now() - daysAgo * DAY_MS - minutesEarlier * 60_000).toISOString()};
}
