export * from './costing';
export * from './operations';
export * from './records';
export * from './stock';
export * from './products';
