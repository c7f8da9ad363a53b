import type {Planners} from './plan';

export const PURCHASING_PLANNERS: Planners = {};
