export * from './customers';
export * from './records';
export * from './salesDocs';
export * from './totals';
