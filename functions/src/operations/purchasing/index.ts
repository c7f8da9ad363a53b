export const PURCHASING_HANDLERS = {};
