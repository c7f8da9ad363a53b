export * from './saleChecks';
export * from './tenders';
