import {mapValues} from 'es-toolkit';

export const IMPORT_TYPES = ['products', 'customers', 'suppliers', 'prices'] as const;
export type ImportType = (typeof IMPORT_TYPES)[number];

/** A field's canonical header, then its aliases. When a file has several of them, the earliest is used. */
type Headers = readonly [string, ...string[]];

// prettier-ignore
const SKU_HEADERS = ['SKU', 'Variant SKU', 'Stock code', 'Product code', 'Item code', 'Item number', 'Item no',
  'Part number', 'Article number', 'Internal reference', 'Code', 'Reference', 'Product ID', 'Item ID'] as const;

// prettier-ignore
const CONTACT_FIELDS = {
  recordId: ['Cratewell ID'],
  accountCode: ['Account number', 'Account code', 'Customer ID', 'Customer code', 'Supplier ID', 'Supplier code', 'Code'],
  name: ['Name', 'Customer name', 'Supplier name', 'Vendor name', 'Customer', 'Supplier', 'Vendor', 'Display name',
    'Full name', 'Contact name'],
  company: ['Company', 'Company name', 'Business name'],
  firstName: ['First name', 'Given name'],
  lastName: ['Last name', 'Surname', 'Family name'],
  phone: ['Phone', 'Phone number', 'Telephone', 'Tel', 'Mobile', 'Mobile phone'],
  email: ['Email', 'Email address'],
  address: ['Address', 'Address 1', 'Address line 1', 'Street address', 'Street address 1', 'Street', 'Billing address'],
  address2: ['Address 2', 'Address line 2', 'Street address 2'],
  city: ['City', 'Town'],
  region: ['Region', 'State', 'Province', 'County'],
  postalCode: ['Postal code', 'Postcode', 'Zip', 'Zip code'],
  country: ['Country'],
} as const;

// prettier-ignore
const FIELDS = {
  products: {
    sku: SKU_HEADERS,
    name: ['Name', 'Product name', 'Item name', 'Title', 'Product', 'Item', 'Item description', 'Product description',
      'Description'],
    barcode: ['Barcode', 'Variant barcode', 'GTIN', 'EAN', 'EAN13', 'UPC', 'GTIN, UPC, EAN, or ISBN'],
    category: ['Category', 'Categories', 'Category name', 'Product category', 'Department'],
    unit: ['Unit', 'Unit of measure', 'UOM'],
    // WooCommerce's "Sale price" is a promotion, so "Regular price" ranks above it.
    salePrice: ['Price', 'Regular price', 'Variant price', 'Unit price', 'Selling price', 'Sell price', 'Retail price',
      'Sales price', 'Sale price', 'Default price', 'List price'],
    avgCost: ['Cost', 'Unit cost', 'Default unit cost', 'Cost price', 'Cost per item', 'Purchase price',
      'Purchase cost'],
    // A snapshot that receipts make stale, so it applies only to a product without a cost.
    openingCost: ['Average cost', 'Avg cost'],
    taxRateBp: ['Tax rate', 'Tax %', 'Tax rate %', 'VAT rate', 'VAT %', 'GST rate', 'GST %'],
    reorderLevel: ['Reorder level', 'Reorder point', 'Low stock', 'Low stock amount', 'Minimum stock', 'Min stock'],
    openingQty: ['Opening stock', 'Opening qty', 'Opening quantity', 'On hand', 'Stock on hand', 'Quantity on hand',
      'Qty on hand', 'Current quantity', 'Variant inventory qty', 'Units in stock', 'Stock', 'In stock',
      'Stock quantity', 'Stock qty', 'Quantity', 'Qty'],
    warehouse: ['Warehouse'],
    tracksStock: ['Track stock', 'Tracks stock'],
    active: ['Active', 'Status'],
    discontinued: ['Discontinued', 'Archived'],
    option1: ['Option 1 value', 'Variation name', 'Variant name'],
    option2: ['Option 2 value'],
    option3: ['Option 3 value'],
    handle: ['Handle', 'URL handle'],
    parentSku: ['Parent', 'Parent SKU'],
    productType: ['Type'],
  },
  customers: {
    ...CONTACT_FIELDS,
    taxId: ['Tax ID', 'Tax number', 'VAT number', 'VAT ID', 'GSTIN'],
    creditLimit: ['Credit limit'],
    paymentTermsDays: ['Payment terms', 'Payment terms days', 'Terms', 'Credit days'],
    priceList: ['Price list'],
    taxExempt: ['Tax exempt'],
    taxable: ['Taxable'],
    openingBalance: ['Opening balance', 'Balance', 'Open balance', 'Balance due', 'Outstanding', 'Amount owed'],
    dueDate: ['Due date', 'Balance due date'],
  },
  suppliers: CONTACT_FIELDS,
  prices: {
    sku: SKU_HEADERS,
    pack: ['Pack', 'Pack name'],
    unitCount: ['Units per pack'],
    minQty: ['Minimum quantity', 'Minimum qty', 'Min quantity', 'Min qty', 'From quantity', 'Quantity', 'Qty'],
    unitPrice: ['Price', 'Unit price', 'List price', 'Selling price', 'Sale price'],
  },
} as const satisfies Record<ImportType, Record<string, Headers>>;

export type ImportField = {[Type in ImportType]: keyof (typeof FIELDS)[Type]}[ImportType];

/** The canonical header of each field. Templates and list exports use them, so that their files import back. */
export const IMPORT_HEADERS = mapValues(FIELDS, fields =>
  mapValues(fields as Record<string, Headers>, ([header]) => header),
) as {[Type in ImportType]: Record<keyof (typeof FIELDS)[Type], string>};

/** The fields whose values show which decimal separator a file uses. */
export const NUMERIC_FIELDS: readonly ImportField[] = [
  'salePrice',
  'avgCost',
  'openingCost',
  'taxRateBp',
  'reorderLevel',
  'openingQty',
  'creditLimit',
  'openingBalance',
  'minQty',
  'unitPrice',
];

/** Returns the fields that a column can be mapped to, each with its canonical header first. */
export function listImportFields(type: ImportType): {field: ImportField; headers: Headers}[] {
  return Object.entries(FIELDS[type]).map(([field, headers]) => ({field: field as ImportField, headers}));
}

/** Returns the header of the column that holds one warehouse's stock. */
export function getStockHeader(warehouseName: string): string {
  return `${IMPORT_HEADERS.products.openingQty} [${warehouseName}]`;
}
