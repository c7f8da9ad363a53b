import {formatCount} from './common';

export const settings = {
  title: 'Settings',
  edit: 'Edit details',
  editorTitle: 'Business details',
  saveAction: 'save the settings',
  saved: 'Settings saved',

  profile: 'Profile',
  name: 'Business name',
  address: 'Address',
  phone: 'Phone',
  email: 'Email',
  taxId: 'Tax ID',
  taxIdOf: (taxId: string): string => `Tax ID ${taxId}`,
  noProfile: 'Add an address and a phone number. They are printed on receipts and invoices.',

  selling: 'Invoices and receipts',
  invoicePrefix: 'Invoice prefix',
  nextInvoice: 'Next invoice',
  nextInvoiceHint: (number: string): string => `The next invoice is ${number}`,
  reservedPrefix: 'Orders, credit notes or purchase orders use this prefix',
  discountLimit: 'Cashier discount limit',
  discountLimitHint: 'A larger discount needs a manager’s PIN',
  receiptFooter: 'Receipt footer',
  receiptFooterPlaceholder: 'Thank you! Returns within 14 days with this receipt.',

  region: 'Currency and time',
  currency: 'Currency',
  currencyHint: 'Prices already entered are not converted',
  otherDecimals: (currency: string, newCurrency: string): string =>
    `Your prices and credit limits are in ${currency}, and would be misread in ${newCurrency}, which has a different number of decimals.`,
  unknownCurrency: 'Enter a three-letter currency code, such as USD',
  timeZone: 'Time zone',
  timeZoneHint: 'Decides when a business day ends',
  unknownTimeZone: 'Enter a region and city, such as America/Chicago',
  locked: 'Locked, because your stock and sales are recorded in this currency and time zone.',
  unlocked: 'Check these before you add products. They lock with your first stock, sale or expense.',
};

export const taxRates = {
  title: 'Tax rates',
  add: 'Add tax rate',
  editTitle: 'Edit tax rate',
  name: 'Name',
  namePlaceholder: 'Standard',
  rate: 'Rate',
  products: 'Products',
  unnamed: 'Not named yet',
  defaultBadge: 'Default',
  productCount: (productCount: number): string => formatCount(productCount, 'product'),
  emptyTitle: 'Add your first tax rate',
  emptyMessage: 'Name the rates that you charge, then pick one on each product.',
  duplicateName: 'Another rate has this name',
  isDefault: 'Default for new products',
  updateProducts: (productCount: number, oldRate: string): string =>
    `Also update the ${formatCount(productCount, 'product')} at ${oldRate}`,
  updateProductsHint: 'Past invoices and open orders keep their rate.',
  sharedRateHint: (otherName: string): string => `${otherName} has the same rate, so this includes its products.`,
  updating: 'Updating products',
  saveAction: 'save the tax rate',
  saved: (productCount: number): string =>
    productCount > 0 ? `Tax rate saved and ${formatCount(productCount, 'product')} updated` : 'Tax rate saved',
  removeAction: 'remove the tax rate',
  removeTitle: (name: string): string => `Remove ${name}?`,
  removeMessage: (rate: string): string => `Only the name goes. Products at ${rate} are still taxed at ${rate}.`,
};

/** Offered in the pickers, where any other can be typed. Hermes cannot list currencies or time zones. */
// prettier-ignore
export const currencyNames = {
  USD: 'US dollar', EUR: 'Euro', GBP: 'Pound sterling', AED: 'UAE dirham', AUD: 'Australian dollar',
  BRL: 'Brazilian real', CAD: 'Canadian dollar', CHF: 'Swiss franc', CNY: 'Chinese yuan', DKK: 'Danish krone',
  EGP: 'Egyptian pound', IDR: 'Indonesian rupiah', INR: 'Indian rupee', JPY: 'Japanese yen', KES: 'Kenyan shilling',
  KWD: 'Kuwaiti dinar', MXN: 'Mexican peso', MYR: 'Malaysian ringgit', NGN: 'Nigerian naira', NOK: 'Norwegian krone',
  NZD: 'New Zealand dollar', PHP: 'Philippine peso', PKR: 'Pakistani rupee', PLN: 'Polish złoty', SAR: 'Saudi riyal',
  SEK: 'Swedish krona', SGD: 'Singapore dollar', TRY: 'Turkish lira', ZAR: 'South African rand',
};

// prettier-ignore
export const timeZoneNames = [
  'Africa/Cairo', 'Africa/Johannesburg', 'Africa/Lagos', 'Africa/Nairobi', 'America/Bogota', 'America/Chicago',
  'America/Denver', 'America/Los_Angeles', 'America/Mexico_City', 'America/New_York', 'America/Phoenix',
  'America/Sao_Paulo', 'America/Toronto', 'America/Vancouver', 'Asia/Bangkok', 'Asia/Dubai', 'Asia/Jakarta',
  'Asia/Karachi', 'Asia/Kolkata', 'Asia/Kuwait', 'Asia/Manila', 'Asia/Riyadh', 'Asia/Shanghai', 'Asia/Singapore',
  'Asia/Tokyo', 'Australia/Perth', 'Australia/Sydney', 'Europe/Athens', 'Europe/Berlin', 'Europe/Dublin',
  'Europe/Istanbul', 'Europe/Lisbon', 'Europe/London', 'Europe/Madrid', 'Europe/Paris', 'Europe/Warsaw',
  'Pacific/Auckland', 'UTC',
];
