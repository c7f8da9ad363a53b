import type {Planners} from './plan';

export const INVENTORY_PLANNERS: Planners = {};
