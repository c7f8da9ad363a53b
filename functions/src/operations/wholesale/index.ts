export const WHOLESALE_HANDLERS = {};
