export * from './pricing';
export * from './queuedShifts';
export * from './records';
export * from './shifts';
