export * from './records';
export * from './suppliers';
