export * from './cart';
export * from './saleChecks';
export * from './tenders';
export * from './scanCommand';
