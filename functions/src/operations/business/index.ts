export const BUSINESS_HANDLERS = {};
