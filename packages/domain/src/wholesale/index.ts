export * from './pricing';
export * from './records';
