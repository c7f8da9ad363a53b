import type {Planners} from './plan';

export const BUSINESS_PLANNERS: Planners = {};
