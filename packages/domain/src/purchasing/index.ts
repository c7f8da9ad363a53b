export * from './purchaseOrders';
export * from './receiving';
export * from './recentSales';
export * from './records';
export * from './reorder';
export * from './supplierCosts';
export * from './suppliers';
