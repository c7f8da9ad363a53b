export const PURCHASING_QUERIES = {};
