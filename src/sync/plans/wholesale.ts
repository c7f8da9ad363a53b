import type {Planners} from './plan';

export const WHOLESALE_PLANNERS: Planners = {};
