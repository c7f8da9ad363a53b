export * from './adjustments';
export * from './costing';
export * from './counts';
export * from './operations';
export * from './records';
export * from './stock';
export * from './products';
