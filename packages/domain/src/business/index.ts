export * from './dashboard';
export * from './expenses';
export * from './periods';
export * from './records';
export * from './reports';
export * from './settings';
