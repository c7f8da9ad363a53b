export const WHOLESALE_QUERIES = {};
