import type {AdjustmentStatus, MovementType, StockAdjustment} from '@cratewell/domain';

import {formatCount} from './common';

export const packText = {
  /** Returns "12 cases". Only a name of one plain word has a predictable plural. */
  packCount(count: number, packName: string): string {
    if (!/^[a-z]+$/i.test(packName)) {
      return `${count.toLocaleString()} × ${packName}`;
    }
    const noun = packName.toLowerCase();
    return formatCount(count, noun, /(x|ss|ch|sh)$/.test(noun) ? `${noun}es` : noun.replace(/s?$/, 's'));
  },
};

export const inventory = {
  searchPlaceholder: 'Search or scan name, SKU or barcode',
  shortSearchPlaceholder: 'Search or scan',
  products: 'Products',
  product: 'Product',
  category: 'Category',
  allCategories: 'All categories',
  warehouse: 'Warehouse',
  allWarehouses: 'All warehouses',
  lowStock: 'Low stock',
  outOfStock: 'Out of stock',
  inactive: 'Inactive',
  notStocked: 'Not stocked',
  stockActions: 'Stock actions',
  hideInactive: 'Hide inactive products',
  showInactive: 'Show inactive products',
  sku: 'SKU',
  name: 'Name',
  onHand: 'On hand',
  reserved: 'Reserved',
  available: 'Available',
  onOrder: 'On order',
  price: 'Price',
  stockValue: 'Stock value',
  quantity: 'Quantity',
  date: 'Date',
  madeBy: 'Made by',
  reason: 'Reason',
  note: 'Note',
  status: 'Status',
  value: 'Value',
  details: 'Details',
  counting: 'Counting…',
  noLowStockTitle: 'Nothing is running low',
  noLowStockMessage: 'Every product is above its reorder level.',
  productCount: (count: number): string => formatCount(count, 'product'),
  submittedSearch: (text: string): string => `“${text}”`,
  qtyAvailable: (qty: string): string => `${qty} available`,
  qtyOnHand: (qty: string): string => `${qty} on hand`,
  qtyReserved: (qty: string): string => `${qty} reserved`,
  qtyOnOrder: (qty: string): string => `${qty} on order`,
  notStockedToast: (name: string): string => `${name} isn’t kept in stock.`,
};

export const productDetail = {
  adjust: 'Adjust',
  order: 'Order this product',
  transfer: 'Transfer',
  byWarehouse: 'Available by warehouse',
  prices: 'Prices',
  averageCost: 'Average cost',
  margin: 'Margin',
  history: 'Movements',
  movement: 'Movement',
  document: 'Document',
  change: 'Change',
  noHistoryTitle: 'No movements yet',
  noHistoryMessage: 'Sales, deliveries, transfers and adjustments will show here.',
  openDocumentAction: 'open the document',
  noDocumentAccess: 'Your role can’t open sales documents.',
  pricePer: (unit: string): string => `Price, ${unit}`,
  reorderAt: (qty: string): string => `Reorder at ${qty}`,
  packBarcode: (packName: string): string => `${packName} barcode`,
  unsynced: (qty: string): string => `Includes ${qty} waiting to sync.`,
};

export const movementNames: Record<MovementType, string> = {
  sale: 'Sale',
  receipt: 'Delivery',
  adjust: 'Adjustment',
  transferIn: 'Transfer in',
  transferOut: 'Transfer out',
  return: 'Return',
};

export const adjustmentReasonNames: Record<StockAdjustment['reason'], string> = {
  count: 'Count',
  damage: 'Damage',
  loss: 'Loss',
  other: 'Other',
};

/** The reasons that the server gives to movements of type `adjust`. */
export const movementReasonNames: Partial<Record<string, string>> = {
  ...adjustmentReasonNames,
  opening: 'Opening stock',
  countOffset: 'Already included in a count',
};

export const adjustmentStatusNames: Record<AdjustmentStatus, string> = {
  pending: 'Needs approval',
  applying: 'Partly applied',
  applied: 'Applied',
  rejected: 'Rejected',
};

export const productEditor = {
  newTitle: 'New product',
  editTitle: 'Edit product',
  action: 'save the product',
  barcode: 'Barcode',
  unit: 'Unit',
  units: ['each', 'bag', 'bottle', 'box', 'kg', 'litre', 'metre', 'pack', 'roll', 'tray', 'tub'],
  salePrice: 'Sale price',
  costPrice: 'Cost price',
  taxRate: 'Tax rate',
  noTax: 'No tax',
  reorderLevel: 'Reorder level',
  tracksStock: 'Keep stock',
  tracksStockHint: 'Switch off for a delivery charge, a deposit or a service.',
  hasStock: 'It is still on hand, reserved or on order. Bring its stock to 0 first.',
  active: 'Active',
  activeHint: 'An inactive product can’t be sold or ordered.',
  openingStock: 'Opening stock',
  packs: 'Cases and pallets',
  packsHint: 'Sell, buy and count this product by the case, with its own barcode and price.',
  addPack: 'Add a pack',
  defaultPackName: 'Case',
  packName: 'Pack name',
  packUnitCount: 'Units in the pack',
  packPrice: 'Pack price',
  packBarcode: 'Pack barcode',
  packTitle: (number: number): string => `Pack ${number}`,
  removePack: (number: number): string => `Remove pack ${number}`,
  belowCost: (price: string, cost: string): string => `${price} is below the cost of ${cost}.`,
  saved: (name: string): string => `${name} saved`,
};

export const adjusting = {
  title: 'Adjust stock',
  action: 'adjust the stock',
  scanPlaceholder: 'Scan a product',
  remove: 'Remove stock',
  add: 'Add stock',
  chooseReason: 'Choose a reason',
  onHandNow: 'On hand now',
  onHandAfter: 'On hand after',
  needsApproval: 'Stock changes once a manager approves this.',
  submit: 'Send for approval',
  applied: 'Stock adjusted',
  sent: 'Sent to a manager for approval',
};

export const transferring = {
  title: 'Transfer stock',
  action: 'transfer the stock',
  from: 'From',
  to: 'To',
  submit: 'Transfer',
  done: 'Stock transferred',
  emptyTitle: 'Nothing to move yet',
  emptyMessage: 'Scan each product or case, or add it from the list.',
  oneWarehouseTitle: 'Only one warehouse',
  oneWarehouseMessage: 'A transfer needs a second warehouse. An admin can add one under More.',
  chooseUnit: 'Move by',
  lines: 'Lines',
  units: 'Units',
  tooManyLines: (maxCount: number): string => `A transfer holds up to ${formatCount(maxCount, 'line')}.`,
  lineCount: (count: number): string => formatCount(count, 'line'),
  submitLines: (count: number): string => `Transfer ${formatCount(count, 'line')}`,
  onlyOnHand: (qty: string): string => `Only ${qty} on hand`,
  route: (fromName: string, toName: string): string => `${fromName} to ${toName}`,
};

export const counting = {
  title: 'Stock count',
  menuItem: 'Count stock',
  scopeTitle: 'What are you counting?',
  inScope: 'To count',
  nothingInScope: 'There are no stocked products to count here.',
  stepsTitle: 'How it works',
  scanStep: 'Scan each unit or case, or type what is on the shelf. The book figures stay hidden.',
  pauseStep: 'Stop whenever you like: the count is kept on this device, and selling can go on.',
  applyStep: 'You review the differences before stock changes. Products that you skip are left alone.',
  approvalStep: 'A manager reviews the differences before stock changes. Products that you skip are left alone.',
  inProgress: 'Count in progress',
  resume: 'Continue',
  removeLine: 'Leave uncounted',
  packs: 'In packs',
  start: 'Start counting',
  startAction: 'start the count',
  saveAction: 'save the count',
  submitAction: 'send the count',
  counted: 'Counted',
  book: 'Books',
  variance: 'Difference',
  differences: 'Differences',
  netValue: 'Net value',
  missingValue: 'Missing',
  foundValue: 'Found',
  superseded: 'Recounted',
  nothingCountedTitle: 'Nothing counted yet',
  nothingCountedMessage: 'Scan a product, or pick it from the ones left to count.',
  allCountedTitle: 'Everything is counted',
  noDifferencesTitle: 'No differences',
  noDifferencesMessage: 'Every counted product matches the books.',
  review: 'Review',
  apply: 'Apply count',
  applyTitle: 'Apply this count?',
  sendTitle: 'Send this count?',
  discard: 'Discard count',
  discardTitle: 'Discard this count?',
  discardMessage: 'Everything counted so far is lost. Stock does not change.',
  applied: 'Count applied',
  estimate: 'Offline. Sales made on other devices since the count are not included, so these figures are an estimate.',
  countedChip: (count: number): string => `Counted (${count.toLocaleString()})`,
  remainingChip: 'Left to count',
  packsOf: (packName: string, unitCount: string): string => `${packName} of ${unitCount}`,
  countIn: (warehouseName: string, category: string | null): string =>
    category ? `Counting ${category}, ${warehouseName}` : `Counting ${warehouseName}`,
  looseUnits: (unit: string): string => `Loose (${unit})`,
  progress: (countedCount: number, productCount: number): string =>
    `${countedCount.toLocaleString()} of ${productCount.toLocaleString()} counted`,
  submitMessage: (count: number): string =>
    `${formatCount(count, 'product')} counted. The rest are left alone. The count can’t be edited afterwards.`,
  outsideCategory: (name: string, category: string): string => `${name} isn’t in ${category}.`,
  countOf: (category: string | null): string => (category ? `Count of ${category}` : 'Stock count'),
  qtyCounted: (qty: string): string => `Counted ${qty}`,
  qtyOnBooks: (qty: string): string => `Books ${qty}`,
  missingParts: (arrivedCount: number, partCount: number): string =>
    `Only ${arrivedCount} of ${partCount} parts of this count have arrived. The rest will need their own approval.`,
};

export const stockHistory = {
  title: 'Stock history',
  adjustments: 'Adjustments and counts',
  transfers: 'Transfers',
  entry: 'Entry',
  noAdjustmentsTitle: 'No adjustments or counts yet',
  noTransfersTitle: 'No transfers yet',
  emptyMessage: 'Start one from the Inventory tab.',
};

export const warehouses = {
  title: 'Warehouses',
  add: 'Add warehouse',
  edit: 'Edit warehouse',
  action: 'save the warehouse',
  active: 'Active',
  activeHint: 'A warehouse can be switched off once it has no stock or open documents.',
  emptyTitle: 'No warehouses yet',
  count: (count: number): string => formatCount(count, 'warehouse'),
};
