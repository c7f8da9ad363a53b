export const SALES_QUERIES = {};
